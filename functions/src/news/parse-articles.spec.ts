import { buildRss } from '@tests/support/news'

import { parseArticles } from './parse-articles'

/** "당직 똠" in Korean Windows encoding. The last syllable is outside strict EUC-KR. */
const CP949_TITLE = '\xB4\xE7\xC1\xF7 \x8C\x63'

function parseBody(body, charset?) {
	return parseArticles(
		{ body: Buffer.from(body), charset, url: 'https://news.test/rss/all.xml' },
		'Asia/Seoul'
	)
}

function parseItem(item) {
	return parseBody(buildRss(item)).articles[0]
}

function buildCp949Feed(declaration = '') {
	return Buffer.from(declaration + buildRss({ title: CP949_TITLE }), 'latin1')
}

it('news import: reads an Atom entry', () => {
	const { articles } = parseBody(`<feed xmlns="http://www.w3.org/2005/Atom"><entry>
		<id>urn:news:1</id><title>Night duty</title><updated>2027-01-08T01:00:00Z</updated>
		<link rel="enclosure" href="https://news.test/1.mp3"/><link href="https://news.test/1"/>
		<content type="html">&lt;p&gt;Shorter shifts&lt;/p&gt;</content>
	</entry></feed>`)

	expect(articles).toEqual([
		{
			key: 'urn:news:1',
			title: 'Night duty',
			summary: 'Shorter shifts',
			url: 'https://news.test/1',
			publishedAt: Date.parse('2027-01-08T01:00:00Z')
		}
	])
})

it('news import: reads an RSS 1.0 item with padded fields', () => {
	const { articles } = parseBody(`<rdf:RDF xmlns="http://purl.org/rss/1.0/"
		xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns:dc="http://purl.org/dc/elements/1.1/">
		<channel><title>Preprints</title></channel>
		<item><title> <![CDATA[ Sepsis ]]> </title><link> https://news.test/1 </link><dc:date>2027-01-08</dc:date></item>
	</rdf:RDF>`)

	expect(articles).toMatchObject([
		{
			title: 'Sepsis',
			url: 'https://news.test/1',
			publishedAt: Date.parse('2027-01-07T15:00:00Z')
		}
	])
})

it.each([
	['&amp;quot;당직&amp;quot;&amp;#160;개선', '"당직" 개선'],
	['<![CDATA[<b>New</b> guideline<BR />]]>', 'New guideline'],
	['&lt;JAMA&gt; HbA1c &lt;7% &amp; age &gt;65', '<JAMA> HbA1c <7% & age >65'],
	['&lt;B형 간염&gt; &lt;A new era&gt;', '<B형 간염> <A new era>'],
	['당직'.normalize('NFD'), '당직']
])('news import: reads the title %s as plain text', (title, expectedTitle) => {
	expect(parseItem({ title }).title).toBe(expectedTitle)
})

it.each([
	[
		'<h4>Lead</h4><p>Read <a href="https://news.test">more</a><img src="a.png" alt="x"></p>',
		'Lead Read more'
	],
	['<script>alert(1)</script><style>p{}</style>Safe', 'Safe'],
	[
		'<ul><li>One</li><li>Two</li></ul><table><tr><td>1</td><td>2</td></tr></table>',
		'One Two 1 2'
	],
	['Platelets <50 × 10<sup>9</sup>/L', 'Platelets <50 × 10^9/L']
])('news import: reads the summary %s as plain text', (html, expectedSummary) => {
	expect(parseItem({ description: `<![CDATA[${html}]]>` }).summary).toBe(expectedSummary)
})

it('news import: shortens a whole article to a summary', () => {
	expect(parseItem({ description: '가'.repeat(5000) }).summary).toBe(`${'가'.repeat(299)}…`)
})

it('news import: decodes the encoding that the XML declares', () => {
	const feed = buildCp949Feed('<?xml version="1.0" encoding="euc-kr"?>')

	expect(parseBody(feed).articles[0].title).toBe('당직 똠')
})

it('news import: decodes the encoding that the response header states', () => {
	expect(parseBody(buildCp949Feed(), 'euc-kr').articles[0].title).toBe('당직 똠')
})

it('news import: refuses a feed whose titles do not decode', () => {
	expect(() => parseBody(buildCp949Feed())).toThrow(
		expect.objectContaining({ code: 'feed-wrong-encoding' })
	)
})

it.each([
	'javascript:alert(1)',
	' JaVa\nScript:alert(1)',
	'data:text/html,a',
	'ftp://news.test/1',
	''
])('news import: skips an entry with the link %j', link => {
	expect(parseBody(buildRss({ link }, {}))).toMatchObject({
		articles: [{ title: 'Article 1' }],
		skippedCount: 1
	})
})

it('news import: resolves a relative link against the feed', () => {
	expect(parseItem({ link: '/view?id=1&amp;page=2' }).url).toBe(
		'https://news.test/view?id=1&page=2'
	)
})

it('news import: takes a permalink guid as the link', () => {
	expect(parseItem({ link: '', guid: 'https://news.test/7' }).url).toBe('https://news.test/7')
})

it('news import: keeps articles whose links differ only in the query string', () => {
	const feed = buildRss(
		{ link: 'http://news.test/view?id=1' },
		{ link: 'http://news.test/view?id=2' }
	)

	expect(parseBody(feed).articles).toHaveLength(2)
})

it('news import: keeps one of two entries for the same article', () => {
	const feed = buildRss({ link: 'http://news.test/1' }, { link: 'https://news.test/1' })

	expect(parseBody(feed).articles).toHaveLength(1)
})

it.each(['', '<html><body>Home</body></html>', '{"items":[]}'])(
	'news import: refuses the document %j',
	body => {
		expect(() => parseBody(body)).toThrow(expect.objectContaining({ code: 'feed-malformed' }))
	}
)
