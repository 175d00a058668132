import { MARK } from '@core/design/mark'

const { viewBoxSize: size, gradient } = MARK

const MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">
<linearGradient id="fill" x2="1" y2="1"><stop stop-color="${gradient[0]}"/><stop offset="1" stop-color="${gradient[1]}"/></linearGradient>
<rect width="${size}" height="${size}" rx="${MARK.cornerRadius}" fill="url(#fill)"/>
<path d="${MARK.path}" fill="none" stroke="${MARK.strokeColor}" stroke-width="${MARK.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`

/** Serves as both the logo and the tab's icon. */
export const MARK_IMAGE_URL = `data:image/svg+xml,${encodeURIComponent(MARK_SVG)}`
