import { defineStrings } from '../i18n/define-strings'

export const evaluationsStrings = defineStrings({
	en: {
		title: 'Hospital evaluations',
		year: 'Year',
		specialty: 'Specialty',
		sortBy: 'Sort by',
		searchHospitals: 'Search hospitals',
		metrics: {
			overall: 'Overall',
			hours: 'Working hours',
			education: 'Education',
			welfare: 'Welfare',
			safety: 'Safety'
		},
		shortMetrics: {
			overall: 'Overall',
			hours: 'Hours',
			education: 'Education',
			welfare: 'Welfare',
			safety: 'Safety'
		},
		overallOutOf: 'Overall, out of {{maxScore}}',
		residentCount: '{{total}} residents',
		respondentCount: '{{total}} residents responded',
		change: '{{difference}} vs {{year}}',
		noChange: 'Same as {{year}}',
		specialtyAverage: 'Specialty average {{score}}',
		comments: 'What residents say',
		noComments: 'No comment summary for this year.',
		source: "Yearly evaluation made with the resident doctors' association.",
		privacyNote:
			'Departments with fewer than {{minCount}} respondents are not shown, to protect them.',
		emptyTitle: 'No evaluations yet',
		emptyMessage: 'Results appear here once the yearly evaluation is published.',
		noMatchTitle: 'No hospitals match',
		clearFilters: 'Clear filters',
		compare: {
			action: 'Compare with another hospital',
			pickerTitle: 'Compare with',
			title: 'Comparison',
			noOtherTitle: 'No other hospital to compare',
			higher: 'Higher by {{difference}}'
		},
		link: {
			title: 'Residents rate it {{score}}',
			subtitle: '{{year}} evaluation · {{total}} residents responded'
		}
	},
	ko: {
		title: '수련병원 평가',
		year: '연도',
		specialty: '전문과목',
		sortBy: '정렬 기준',
		searchHospitals: '병원 이름 검색',
		metrics: {
			overall: '종합',
			hours: '근무 시간',
			education: '교육',
			welfare: '복지',
			safety: '안전'
		},
		shortMetrics: {
			overall: '종합',
			hours: '근무',
			education: '교육',
			welfare: '복지',
			safety: '안전'
		},
		overallOutOf: '종합 ({{maxScore}}점 만점)',
		residentCount: '전공의 {{total}}명',
		respondentCount: '전공의 {{total}}명 응답',
		change: '{{year}}년 대비 {{difference}}',
		noChange: '{{year}}년과 같음',
		specialtyAverage: '과 평균 {{score}}',
		comments: '전공의 의견',
		noComments: '이 해에는 의견 요약이 없어요.',
		source: '전공의 협의회와 함께 해마다 진행하는 평가예요.',
		privacyNote: '응답자 보호를 위해 {{minCount}}명 미만이 응답한 과는 공개하지 않아요.',
		emptyTitle: '아직 평가가 없어요',
		emptyMessage: '연간 평가가 공개되면 여기에서 볼 수 있어요.',
		noMatchTitle: '조건에 맞는 병원이 없어요',
		clearFilters: '필터 초기화',
		compare: {
			action: '다른 병원과 비교하기',
			pickerTitle: '비교할 병원',
			title: '병원 비교',
			noOtherTitle: '비교할 다른 병원이 없어요',
			higher: '{{difference}}점 높음'
		},
		link: {
			title: '전공의 평가 {{score}}점',
			subtitle: '{{year}}년 평가 · 전공의 {{total}}명 응답'
		}
	}
})
