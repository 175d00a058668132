import { defineStrings } from '../i18n/define-strings'
import { specialtyNames } from '../reference/specialties'

export const departmentNames = defineStrings({
	en: { ...specialtyNames.en, generalPractice: 'General Practice', internship: 'Internship' },
	ko: { ...specialtyNames.ko, generalPractice: '일반의', internship: '인턴' }
})

export type Department = keyof typeof departmentNames.en

export const DEPARTMENTS = Object.keys(departmentNames.en) as Department[]
