export const AD_PLACEMENTS = ['feed', 'news', 'jobs'] as const
export type AdPlacement = (typeof AD_PLACEMENTS)[number]

/** The pixel size of every ad image. */
export const AD_IMAGE_SIZE = { width: 1200, height: 400 } as const
export const AD_IMAGE_STYLE = { aspectRatio: AD_IMAGE_SIZE.width / AD_IMAGE_SIZE.height }

/** `ads/{id}` */
export interface Ad {
	id: string
	placement: AdPlacement
	advertiser: string
	/** Shown under the image, and read in place of it by screen readers. */
	title: string
	imagePath: string
	targetUrl: string
	/** The first and last `YYYY-MM-DD` dates in Seoul, both included. */
	activeFrom: string
	activeTo: string
}

export type AdWithImageUrl = Ad & { imageUrl: string }

export type AdStatus = 'scheduled' | 'active' | 'ended'

export function getAdPath(adId: string): string {
	return `ads/${adId}`
}

export function getAdStatus({ activeFrom, activeTo }: Ad, today: string): AdStatus {
	if (today < activeFrom) return 'scheduled'
	return today > activeTo ? 'ended' : 'active'
}
