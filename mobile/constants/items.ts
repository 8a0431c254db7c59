import type { Channel, ItemType, Mode } from '@qr-tag/core/model';
import type { IconName } from '@/components/text/Icon';

export const ITEM_ICONS: Record<ItemType, IconName> = {
  luggage: 'bag-suitcase',
  backpack: 'bag-personal',
  keys: 'key-variant',
  wallet: 'wallet',
  laptop: 'laptop',
  camera: 'camera',
  pet: 'paw',
  other: 'tag',
};

export const MODE_ICONS: Record<Mode, IconName> = {
  normal: 'shield-check',
  traveling: 'airplane',
  lost: 'alert',
};

export const CHANNEL_ICONS: Record<Channel, IconName> = {
  phone: 'phone',
  email: 'email',
  whatsapp: 'whatsapp',
  address: 'home',
};
