import { defineStrings } from '../i18n/define-strings'

// Gwangju and South Jeolla merged in 2026, but job seekers still tell them apart.
export const regionNames = defineStrings({
	en: {
		'KR-11': 'Seoul',
		'KR-26': 'Busan',
		'KR-27': 'Daegu',
		'KR-28': 'Incheon',
		'KR-29': 'Gwangju',
		'KR-30': 'Daejeon',
		'KR-31': 'Ulsan',
		'KR-50': 'Sejong',
		'KR-41': 'Gyeonggi',
		'KR-42': 'Gangwon',
		'KR-43': 'North Chungcheong',
		'KR-44': 'South Chungcheong',
		'KR-45': 'Jeonbuk',
		'KR-46': 'South Jeolla',
		'KR-47': 'North Gyeongsang',
		'KR-48': 'South Gyeongsang',
		'KR-49': 'Jeju'
	},
	ko: {
		'KR-11': '서울',
		'KR-26': '부산',
		'KR-27': '대구',
		'KR-28': '인천',
		'KR-29': '광주',
		'KR-30': '대전',
		'KR-31': '울산',
		'KR-50': '세종',
		'KR-41': '경기',
		'KR-42': '강원',
		'KR-43': '충북',
		'KR-44': '충남',
		'KR-45': '전북',
		'KR-46': '전남',
		'KR-47': '경북',
		'KR-48': '경남',
		'KR-49': '제주'
	}
})

/** An ISO 3166-2 code. */
export type Region = keyof typeof regionNames.en

export const REGIONS = Object.keys(regionNames.en) as Region[]
