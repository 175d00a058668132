const BEAT_PATH = 'h34 q14 -26 28 0 h18 l8 16 l14 -170 l16 206 l10 -52 h26 q26 -54 52 0'
const BEAT_GAPS = [10, 84, 26, 4]

/** An irregular rhythm strip whose patient label is covered by a solid box. */
export const ECG_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="520">
	<pattern id="grid" width="40" height="40" patternUnits="userSpaceOnUse">
		<rect width="40" height="40" fill="#FCEDED" stroke="#F2B8B8" stroke-width="3"/>
	</pattern>
	<rect width="1000" height="520" fill="url(#grid)"/>
	<path d="M0 330 ${BEAT_GAPS.map(gap => `h${gap} ${BEAT_PATH}`).join(' ')} H1000" fill="none" stroke="#1B1825" stroke-width="6" stroke-linejoin="round"/>
	<rect x="48" y="40" width="380" height="72"/>
</svg>`
