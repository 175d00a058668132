/** `newsItems/{id}`. `title` and `summary` are plain text, and `url` is http or https. */
export interface NewsItem {
	id: string
	channelId: string
	/** The channel's name. */
	channel: string
	title: string
	summary: string
	url: string
	publishedAt: number
}
