import { z } from 'zod'

import { MEMBER_ROLES } from '../account/user'
import { idSchema } from '../id'
import { LIMITS } from '../limits'
import { SPECIALTIES } from '../reference/specialties'
import { createLineSchema, createTextSchema } from '../text/text.schema'

export const SURVEY_LIMITS = {
	descriptionLength: 500,
	promptLength: 300,
	optionLength: 100,
	minOptionCount: 2,
	optionCount: 30,
	scaleLabelLength: 30,
	minScalePointCount: 3,
	scalePointCount: 10,
	textAnswerLength: 1000,
	reward: 100_000,
	quota: 100_000
} as const

function hasUniqueValues(values: unknown[]): boolean {
	return new Set(values).size === values.length
}

const questionFields = {
	id: idSchema,
	prompt: createLineSchema({ max: SURVEY_LIMITS.promptLength }),
	isRequired: z.boolean()
}

const scaleLabelSchema = createLineSchema({ min: 0, max: SURVEY_LIMITS.scaleLabelLength })

const questionSchema = z.discriminatedUnion('type', [
	z.object({
		...questionFields,
		type: z.enum(['singleChoice', 'multipleChoice']),
		options: z
			.array(createLineSchema({ max: SURVEY_LIMITS.optionLength }))
			.min(SURVEY_LIMITS.minOptionCount)
			.max(SURVEY_LIMITS.optionCount)
			.refine(options => hasUniqueValues(options.filter(option => option !== '')), {
				message: 'options contains a duplicate',
				params: { errorCode: 'survey-duplicate-option' }
			})
	}),
	z.object({
		...questionFields,
		type: z.literal('scale'),
		/** The scale runs from 1 to `pointCount`. */
		pointCount: z
			.int()
			.min(SURVEY_LIMITS.minScalePointCount)
			.max(SURVEY_LIMITS.scalePointCount),
		minLabel: scaleLabelSchema,
		maxLabel: scaleLabelSchema
	}),
	z.object({ ...questionFields, type: z.literal('text') })
])

export type Question = z.output<typeof questionSchema>
export type QuestionType = Question['type']
export type ChoiceQuestion = Extract<Question, { options: string[] }>
export type ScaleQuestion = Extract<Question, { type: 'scale' }>

/** What a moderator writes. An empty eligibility list means everyone. */
export const surveyDetailsSchema = z.object({
	title: createLineSchema({ max: LIMITS.titleLength }),
	description: createTextSchema({ min: 0, max: SURVEY_LIMITS.descriptionLength }),
	eligibleRoles: z.array(z.enum(MEMBER_ROLES)).max(MEMBER_ROLES.length),
	eligibleSpecialties: z.array(z.enum(SPECIALTIES)).max(SPECIALTIES.length),
	reward: z.int().min(1).max(SURVEY_LIMITS.reward),
	quota: z.int().min(1).max(SURVEY_LIMITS.quota),
	/** The last day for responses, in Seoul. */
	closingDate: z.iso.date(),
	questions: z
		.array(questionSchema)
		.min(1)
		.max(LIMITS.surveyQuestionCount)
		.refine(
			questions => hasUniqueValues(questions.map(question => question.id)),
			'questions contains a duplicate id'
		)
})

export type SurveyDetails = z.output<typeof surveyDetailsSchema>
