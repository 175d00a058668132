import type { Language } from '../i18n/define-strings'

/** A listed school is stored by its Korean name. Any other school is stored as typed. */
export const MEDICAL_SCHOOLS: Record<Language, string>[] = [
	{ ko: '가천대학교', en: 'Gachon University' },
	{ ko: '가톨릭관동대학교', en: 'Catholic Kwandong University' },
	{ ko: '가톨릭대학교', en: 'The Catholic University of Korea' },
	{ ko: '강원대학교', en: 'Kangwon National University' },
	{ ko: '건국대학교', en: 'Konkuk University' },
	{ ko: '건양대학교', en: 'Konyang University' },
	{ ko: '경북대학교', en: 'Kyungpook National University' },
	{ ko: '경상국립대학교', en: 'Gyeongsang National University' },
	{ ko: '경희대학교', en: 'Kyung Hee University' },
	{ ko: '계명대학교', en: 'Keimyung University' },
	{ ko: '고려대학교', en: 'Korea University' },
	{ ko: '고신대학교', en: 'Kosin University' },
	{ ko: '단국대학교', en: 'Dankook University' },
	{ ko: '대구가톨릭대학교', en: 'Daegu Catholic University' },
	{ ko: '동국대학교', en: 'Dongguk University' },
	{ ko: '동아대학교', en: 'Dong-A University' },
	{ ko: '부산대학교', en: 'Pusan National University' },
	{ ko: '서울대학교', en: 'Seoul National University' },
	{ ko: '성균관대학교', en: 'Sungkyunkwan University' },
	{ ko: '순천향대학교', en: 'Soonchunhyang University' },
	{ ko: '아주대학교', en: 'Ajou University' },
	{ ko: '연세대학교', en: 'Yonsei University' },
	{ ko: '연세대학교 원주의과대학', en: 'Yonsei University Wonju College of Medicine' },
	{ ko: '영남대학교', en: 'Yeungnam University' },
	{ ko: '울산대학교', en: 'University of Ulsan' },
	{ ko: '원광대학교', en: 'Wonkwang University' },
	{ ko: '을지대학교', en: 'Eulji University' },
	{ ko: '이화여자대학교', en: 'Ewha Womans University' },
	{ ko: '인제대학교', en: 'Inje University' },
	{ ko: '인하대학교', en: 'Inha University' },
	{ ko: '전남대학교', en: 'Chonnam National University' },
	{ ko: '전북대학교', en: 'Jeonbuk National University' },
	{ ko: '제주대학교', en: 'Jeju National University' },
	{ ko: '조선대학교', en: 'Chosun University' },
	{ ko: '중앙대학교', en: 'Chung-Ang University' },
	{ ko: '차의과학대학교', en: 'CHA University' },
	{ ko: '충남대학교', en: 'Chungnam National University' },
	{ ko: '충북대학교', en: 'Chungbuk National University' },
	{ ko: '한림대학교', en: 'Hallym University' },
	{ ko: '한양대학교', en: 'Hanyang University' }
]

export function getSchoolName(school: string, language: Language): string {
	return MEDICAL_SCHOOLS.find(names => names.ko === school)?.[language] ?? school
}
