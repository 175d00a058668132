import { defineStrings } from '../i18n/define-strings'

export const adsStrings = defineStrings({
	en: {
		label: 'Ad',
		accessibilityLabel: 'Ad from {{advertiser}}: {{title}}'
	},
	ko: {
		label: '광고',
		accessibilityLabel: '{{advertiser}} 광고: {{title}}'
	}
})
