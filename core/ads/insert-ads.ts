import { LIMITS } from '../limits'
import type { Ad } from './ad'

export type ItemOrAd<Item> =
	{ kind: 'item'; id: string; item: Item } | { kind: 'ad'; id: string; ad: Ad }

/** Puts one ad after every `LIMITS.itemCountPerAd` items, cycling through `ads` from `firstAdIndex`. */
export function insertAds<Item extends { id: string }>(
	items: Item[],
	ads: Ad[],
	firstAdIndex = 0
): ItemOrAd<Item>[] {
	return items.flatMap((item, index): ItemOrAd<Item>[] => {
		const itemRow = { kind: 'item', id: item.id, item } as const
		if ((index + 1) % LIMITS.itemCountPerAd !== 0) return [itemRow]

		const slotIndex = Math.floor(index / LIMITS.itemCountPerAd)
		const ad = ads[(firstAdIndex + slotIndex) % ads.length]
		return ad ? [itemRow, { kind: 'ad', id: `ad:${slotIndex}`, ad }] : [itemRow]
	})
}
