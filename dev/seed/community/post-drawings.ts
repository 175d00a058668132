function wrapSvg(content: string): string {
	return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">${content}</svg>`
}

export function drawRidges(skyTopColor: string, horizonColor: string, sunY: number): string {
	return wrapSvg(`
		<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${skyTopColor}"/><stop offset=".6" stop-color="${horizonColor}"/></linearGradient>
		<rect width="400" height="300" fill="url(#sky)"/>
		<circle cx="270" cy="${sunY}" r="44" fill="#fff" opacity=".2"/><circle cx="270" cy="${sunY}" r="22" fill="#fff7e0"/>
		<g fill="#1f2547">
			<path opacity=".25" d="M0 170l50-32 38 18 62-54 52 50 40-12 46 22 54-34 58 30v142H0z"/>
			<path opacity=".4" d="M0 196l44-14 50 22 66-40 58 36 70-18 52 20 60-26v124H0z"/>
			<path opacity=".6" d="M0 222l70 14 64-22 80 30 86-26 100 22v60H0z"/>
			<path d="M0 236l46-18 42 30 70 22 110 8 132-14v36H0z"/>
		</g>`)
}

export function drawBarChart(values: number[]): string {
	const gridLines = [60, 110, 160, 210].map(y => `<path d="M32 ${y}h336" stroke="#e6e4ee"/>`)
	const step = 320 / values.length
	const bars = values.map((value, index) => {
		const color = index < values.length / 2 ? '#b9b4cc' : '#2f8f5b'
		return `<rect x="${46 + index * step}" y="${260 - value * 4}" width="${step - 12}" height="${value * 4}" rx="3" fill="${color}"/>`
	})
	return wrapSvg(`${gridLines.join('')}${bars.join('')}<path d="M32 260h336" stroke="#625d78"/>`)
}
