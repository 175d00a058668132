import { defineStrings } from '../i18n/define-strings'

export const specialtyNames = defineStrings({
	en: {
		internalMedicine: 'Internal Medicine',
		neurology: 'Neurology',
		psychiatry: 'Psychiatry',
		surgery: 'Surgery',
		orthopedicSurgery: 'Orthopedic Surgery',
		neurosurgery: 'Neurosurgery',
		cardiothoracicSurgery: 'Cardiovascular and Thoracic Surgery',
		plasticSurgery: 'Plastic Surgery',
		anesthesiology: 'Anesthesiology and Pain Medicine',
		obstetricsAndGynecology: 'Obstetrics and Gynecology',
		pediatrics: 'Pediatrics',
		ophthalmology: 'Ophthalmology',
		otorhinolaryngology: 'Otorhinolaryngology',
		dermatology: 'Dermatology',
		urology: 'Urology',
		radiology: 'Radiology',
		radiationOncology: 'Radiation Oncology',
		pathology: 'Pathology',
		laboratoryMedicine: 'Laboratory Medicine',
		tuberculosis: 'Tuberculosis',
		rehabilitationMedicine: 'Rehabilitation Medicine',
		preventiveMedicine: 'Preventive Medicine',
		familyMedicine: 'Family Medicine',
		emergencyMedicine: 'Emergency Medicine',
		nuclearMedicine: 'Nuclear Medicine',
		occupationalMedicine: 'Occupational and Environmental Medicine'
	},
	ko: {
		internalMedicine: '내과',
		neurology: '신경과',
		psychiatry: '정신건강의학과',
		surgery: '외과',
		orthopedicSurgery: '정형외과',
		neurosurgery: '신경외과',
		cardiothoracicSurgery: '심장혈관흉부외과',
		plasticSurgery: '성형외과',
		anesthesiology: '마취통증의학과',
		obstetricsAndGynecology: '산부인과',
		pediatrics: '소아청소년과',
		ophthalmology: '안과',
		otorhinolaryngology: '이비인후과',
		dermatology: '피부과',
		urology: '비뇨의학과',
		radiology: '영상의학과',
		radiationOncology: '방사선종양학과',
		pathology: '병리과',
		laboratoryMedicine: '진단검사의학과',
		tuberculosis: '결핵과',
		rehabilitationMedicine: '재활의학과',
		preventiveMedicine: '예방의학과',
		familyMedicine: '가정의학과',
		emergencyMedicine: '응급의학과',
		nuclearMedicine: '핵의학과',
		occupationalMedicine: '직업환경의학과'
	}
})

export type Specialty = keyof typeof specialtyNames.en

/** The 26 statutory specialties, in the statute's order. */
export const SPECIALTIES = Object.keys(specialtyNames.en) as Specialty[]

const ALTERNATIVE_NAMES: Partial<Record<Specialty, string[]>> = {
	surgery: ['일반외과', 'General Surgery'],
	cardiothoracicSurgery: ['흉부외과'],
	urology: ['비뇨기과'],
	psychiatry: ['정신과'],
	pediatrics: ['소아과', 'Paediatrics'],
	occupationalMedicine: ['산업의학과']
}

/** Returns the names in both languages, and the former names that doctors still use. */
export function getSpecialtySearchNames(specialty: Specialty): string[] {
	return [
		specialtyNames.ko[specialty],
		specialtyNames.en[specialty],
		...(ALTERNATIVE_NAMES[specialty] ?? [])
	]
}
