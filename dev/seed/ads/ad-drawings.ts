import { AD_IMAGE_SIZE } from '@core/ads/ad'

function drawBanner(startColor: string, endColor: string, subject: string): string {
	return `<svg xmlns="http://www.w3.org/2000/svg" width="${AD_IMAGE_SIZE.width}" height="${AD_IMAGE_SIZE.height}" viewBox="0 0 300 100">
		<linearGradient id="ground"><stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/></linearGradient>
		<rect width="300" height="100" fill="url(#ground)"/>
		<g fill="#fff" opacity=".1"><circle cx="24" cy="96" r="56"/><circle cx="280" cy="4" r="48"/><circle cx="150" cy="50" r="44"/></g>
		<g fill="none" stroke="#fff" stroke-width="3" stroke-linecap="round" stroke-linejoin="round">${subject}</g>
	</svg>`
}

export const STETHOSCOPE_BANNER = drawBanner(
	'#0f766e',
	'#2bb5a0',
	'<path d="M129 24h-4v16a14 14 0 0 0 28 0V24h-4M139 54v6a16 16 0 0 0 32 0v-6"/><circle cx="171" cy="47" r="7"/><path opacity=".5" d="M0 54h44l7-14 10 28 7-14h26M206 54h26l7-14 10 28 7-14h44"/>'
)

export const BOOK_BANNER = drawBanner(
	'#1e3a8a',
	'#4f7fe8',
	'<path d="M150 34c-8-6-18-7-29-6v40c11-1 21 0 29 6 8-6 18-7 29-6V28c-11-1-21 0-29 6v40M129 40l13 3M129 51l13 3M171 40l-13 3M171 51l-13 3"/>'
)

export const CLINIC_BANNER = drawBanner(
	'#b4470f',
	'#f0a23b',
	'<path d="M84 76h132M128 76V26h44v50M128 48h-22v28M172 48h22v28M143 76V62h14v14M150 35v16M142 43h16"/>'
)
