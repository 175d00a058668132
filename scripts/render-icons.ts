// Renders the app's icons from the mark: `npx tsx scripts/render-icons.ts`.
import path from 'node:path'
import sharp from 'sharp'

import { MARK } from '@core/design/mark'

import { REPOSITORY_ROOT } from './repository-root'

interface IconSpecification {
	fileName: string
	pixelSize: number
	/** `null` leaves the background transparent. */
	cornerRadius: number | null
	/** The line's size relative to the mark's own. */
	scale: number
}

const ICONS: IconSpecification[] = [
	{ fileName: 'icon.png', pixelSize: 1024, cornerRadius: 0, scale: 1 },
	// Android shows only the middle two thirds of an adaptive icon.
	{ fileName: 'adaptive-icon.png', pixelSize: 1024, cornerRadius: null, scale: 0.66 },
	{ fileName: 'splash-icon.png', pixelSize: 512, cornerRadius: MARK.cornerRadius, scale: 1 },
	{ fileName: 'notification-icon.png', pixelSize: 96, cornerRadius: null, scale: 1.4 }
]

function createSvg({ pixelSize, cornerRadius, scale }: IconSpecification): string {
	const size = MARK.viewBoxSize
	const offset = (size * (1 - scale)) / 2
	const background =
		cornerRadius === null
			? ''
			: `<rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#violet)"/>`
	return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${size} ${size}">
		<linearGradient id="violet" x2="1" y2="1">
			<stop stop-color="${MARK.gradient[0]}"/><stop offset="1" stop-color="${MARK.gradient[1]}"/>
		</linearGradient>
		${background}
		<path d="${MARK.path}" transform="translate(${offset} ${offset}) scale(${scale})" fill="none"
			stroke="${MARK.strokeColor}" stroke-width="${MARK.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
	</svg>`
}

for (const icon of ICONS) {
	void sharp(Buffer.from(createSvg(icon))).toFile(
		path.join(REPOSITORY_ROOT, 'app/assets', icon.fileName)
	)
}
