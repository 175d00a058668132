import { createI18n } from './create-i18n'

describe('createI18n', () => {
	it('selects plural forms without Intl.PluralRules, which Hermes lacks', () => {
		jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
			throw new TypeError('Intl.PluralRules is not a constructor')
		})
		const { t } = createI18n('en')

		const labels = [1, 2].map(count => t('community:club.memberCount', { count }))

		expect(labels).toEqual(['1 member', '2 members'])
	})
})
