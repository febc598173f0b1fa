import { defineSetting } from '../settings/settings.repository';

/** With its country prefix. */
export const ownVatIdSetting = defineSetting<string | null>('ownVatId', null);
