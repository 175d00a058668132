/** Sizes in points. */
export const TYPE_SCALE = {
	display: { fontSize: 24, lineHeight: 31 },
	title: { fontSize: 20, lineHeight: 26 },
	headline: { fontSize: 16, lineHeight: 22 },
	body: { fontSize: 15, lineHeight: 21 },
	secondary: { fontSize: 14, lineHeight: 20 },
	label: { fontSize: 13, lineHeight: 18 },
	caption: { fontSize: 12, lineHeight: 16 },
	micro: { fontSize: 11, lineHeight: 14 }
} as const
