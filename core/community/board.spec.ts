import { boardIdSchema, sortSpecialties } from './board'

it.each(['', 'general', 'field-astrology', 'club-', 'club-a/b', 'club-__name__'])(
	'rejects boardId=%j',
	boardId => {
		expect(boardIdSchema.safeParse(boardId).success).toBe(false)
	}
)

it("lists the 26 field boards with the member's own first", () => {
	const specialties = sortSpecialties('urology')

	expect(specialties).toHaveLength(26)
	expect(specialties.slice(0, 2)).toEqual(['urology', 'internalMedicine'])
})
