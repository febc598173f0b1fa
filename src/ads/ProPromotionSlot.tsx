export function ProPromotionSlot() {
  return null;
}
