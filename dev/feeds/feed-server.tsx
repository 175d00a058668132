import { generateAtomFeed, generateRssFeed } from 'feedsmith'
import { renderToStaticMarkup } from 'react-dom/server'

import { HOUR_MS } from '@core/time/durations'

import { getPublicHost } from '../network-host'
import { startHttpServer } from '../runner/http-server'
import type { Service } from '../runner/service-group'
import { PUBLISHERS, type Publisher } from './publishers'

const ARTICLE_INTERVAL_MS = 9 * HOUR_MS
const PAGE_STYLE = { font: '17px/1.6 system-ui', maxWidth: '36rem', margin: 'auto', padding: 24 }

interface Resource {
	path: string
	contentType: string
	body: string
}

function renderArticle(publisherName: string, title: string, summary: string): string {
	return renderToStaticMarkup(
		<article style={PAGE_STYLE}>
			<title>{title}</title>
			<meta name='viewport' content='width=device-width' />
			<p>{publisherName}</p>
			<h1>{title}</h1>
			<p>{summary}</p>
		</article>
	)
}

function buildResources(publisher: Publisher, origin: string, newestTime: number): Resource[] {
	const { id, name, format } = publisher
	const articles = publisher.articles.map(([title, summary], index) => ({
		title,
		summary,
		path: `/${id}/${index + 1}`,
		date: new Date(newestTime - index * ARTICLE_INTERVAL_MS)
	}))
	const feed =
		format === 'rss'
			? generateRssFeed({
					title: name,
					items: articles.map(({ title, summary, path, date }) => ({
						title,
						description: summary,
						link: origin + path,
						pubDate: date
					}))
				})
			: generateAtomFeed({
					title: { value: name },
					entries: articles.map(({ title, summary, path, date }) => ({
						title: { value: title },
						summary: { value: summary },
						links: [{ href: origin + path }],
						updated: date
					}))
				})

	return [
		{ path: `/${id}.xml`, contentType: 'application/xml', body: feed },
		...articles.map(({ title, summary, path }) => ({
			path,
			contentType: 'text/html',
			body: renderArticle(name, title, summary)
		}))
	]
}

/** Stands in for the publishers: a feed at `/<id>.xml`, and a page for each of its articles. */
export function startFeedServer(address: { host: string; port: number }): Promise<Service> {
	const origin = `http://${getPublicHost()}:${address.port}`
	const resources = PUBLISHERS.flatMap((publisher, index) =>
		buildResources(publisher, origin, Date.now() - (2 * index + 0.5) * HOUR_MS)
	)

	return startHttpServer((request, response) => {
		const resource = resources.find(({ path }) => path === request.url)
		if (!resource) return response.writeHead(404).end()
		return response
			.writeHead(200, { 'content-type': `${resource.contentType}; charset=utf-8` })
			.end(resource.body)
	}, address)
}
