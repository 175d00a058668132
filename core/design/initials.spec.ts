import { getInitials } from './initials'

it.each([
	['Park Jiho', 'PJ'],
	['kim seo-yeon', 'KS'],
	['Hana', 'H'],
	['박지호', '지호'],
	['남궁 민수', '민수'],
	['박지호'.normalize('NFD'), '지호'],
	['🩺 Night duty', 'ND'],
	['  ', '']
])('abbreviates "%s" as "%s"', (name, expected) => {
	expect(getInitials(name)).toBe(expected)
})
