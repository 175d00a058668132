export interface Publisher {
	id: string
	name: string
	format: 'rss' | 'atom'
	/** Title and summary, newest first. */
	articles: [string, string][]
}

/** The outlets and their reports are fictional. */
export const PUBLISHERS: Publisher[] = [
	{
		id: 'morning-round',
		name: 'The Morning Round',
		format: 'rss',
		articles: [
			[
				'Night-float pilot cuts resident hours without losing theatre time',
				'Six teaching hospitals replaced 24-hour duty with a night-float rota for a year. Weekly hours fell from 78 to 69, and case logs held steady.'
			],
			[
				'Regional trauma centres to share one transfer line',
				'From March, a referring doctor makes a single call and a coordinator finds the bed.'
			],
			[
				'Hospitalist posts double in three years',
				'General hospitals outside the capital account for most of the new positions.'
			],
			[
				'Paediatric residency applications rise for a second year',
				'Programmes that guarantee a day off after night duty filled first.'
			],
			[
				'Clinics get six more months to adopt electronic referrals',
				'Small practices had asked for time to replace their record systems.'
			],
			[
				'Island health posts trial weekly specialist video rounds',
				'Public health doctors on eleven islands will present cases to a mainland team.'
			],
			[
				'Hanbit University Hospital opens a simulation centre',
				'Residents from other hospitals can book the laparoscopy trainers at weekends.'
			],
			[
				'Fee committee takes up longer first consultations',
				'The proposal pays for visits of fifteen minutes or more in primary care.'
			],
			[
				'What a year of parental leave cover taught one department',
				'A shared pool of locums kept the rota whole and brought every trainee back.'
			]
		]
	},
	{
		id: 'evidence-brief',
		name: 'Evidence Brief',
		format: 'atom',
		articles: [
			[
				'How to read a non-inferiority trial in ten minutes',
				'Start with the margin, ask who chose it, and compare both analysis populations.'
			],
			[
				'Structured handover: what the ward studies measured',
				'Most counted omissions, and few followed patients. A guide to the difference.'
			],
			[
				'Registry data or a randomised trial?',
				'Two methodologists discuss which surgical questions each design can answer.'
			],
			[
				'Five questions to ask of any diagnostic algorithm',
				'External validation comes first, and calibration matters more than a headline figure.'
			],
			[
				'Writing a first case report',
				'Consent, a timeline and one clear lesson: an editor explains what gets accepted.'
			],
			[
				'Why composite endpoints need a second look',
				'The most frequent component is often the one that matters least to patients.'
			],
			[
				'A journal club that residents attend',
				'One paper, thirty minutes and a question taken from the week on the ward.'
			],
			[
				'Absolute risk, explained in the consulting room',
				'Natural frequencies help patients weigh a benefit better than percentages do.'
			]
		]
	},
	{
		id: 'hanul-medical',
		name: '하늘의료신문',
		format: 'rss',
		articles: [
			[
				'"당직 다음 날은 쉬어야" 수련환경 개선 토론회 열려',
				'전공의와 지도전문의 200여 명이 연속 근무 상한과 대체 인력 확보 방안을 논의했다.'
			],
			[
				'지역 응급의료센터, 야간 영상 판독 공동 운영',
				'세 개 병원이 당직 판독을 나눠 맡아 평균 대기 시간을 절반으로 줄였다.'
			],
			[
				'의대생 임상실습 평가, 관찰 중심으로 바뀐다',
				'필기 비중을 낮추고 병력 청취와 설명 능력을 현장에서 평가한다.'
			],
			[
				'개원 첫해, 선배 원장들이 꼽은 가장 어려운 일',
				'입지보다 직원 채용과 청구 업무가 더 힘들었다는 답이 많았다.'
			],
			[
				'누리종합병원, 재택의료 전담팀 신설',
				'의사와 간호사, 사회복지사가 한 팀을 이뤄 퇴원 환자를 방문한다.'
			],
			[
				'춘계 학술대회 초록 접수 시작',
				'올해는 전공의 구연 세션을 두 배로 늘리고 온라인 참석도 받는다.'
			],
			[
				'입원전담전문의 교육과정 표준안 공개',
				'진료 인계와 환자 안전, 다학제 협진을 필수 항목으로 담았다.'
			],
			[
				'의료진 마음건강 상담 창구, 야간에도 운영',
				'교대 근무자가 이용하기 쉽도록 익명 상담 시간을 자정까지 늘린다.'
			]
		]
	}
]
