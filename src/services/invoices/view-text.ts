export { joinTexts } from '@/lib/text';
