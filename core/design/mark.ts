/** The Wardroom mark: a W drawn as one heartbeat line. Lengths are in view-box units. */
export const MARK = {
	viewBoxSize: 100,
	path: 'M20 41H31L40.5 69L50 33L59.5 69L69 41H80',
	strokeWidth: 6.5,
	strokeColor: '#FFFFFF',
	cornerRadius: 28,
	gradient: ['#A277F7', '#6423DD']
} as const
