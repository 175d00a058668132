import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './time/durations'

const MEGABYTE = 1024 * 1024

/** Lengths are in characters, as `countCharacters` counts them. */
export const LIMITS = {
	pageSize: 20,
	searchQueryLength: 60,
	urlLength: 2000,

	signInCodeLength: 6,
	signInCodeLifetimeMs: 10 * MINUTE_MS,
	signInCodeAttemptCount: 5,
	emailLength: 254,

	nameLength: 40,
	organizationNameLength: 60,
	studentNumberLength: 20,
	biographyLength: 200,
	reasonLength: 500,

	imageLongSidePixels: 2048,
	imageByteLength: 5 * MEGABYTE,

	messageTextLength: 10_000,
	messagePageSize: 50,
	groupTitleLength: 40,
	groupMemberCount: 200,
	shooterRecipientCount: 50,
	deleteForEveryoneWindowMs: HOUR_MS,

	postTitleLength: 100,
	postBodyLength: 5000,
	postImageCount: 5,
	commentLength: 1000,
	clubNameLength: 40,
	clubDescriptionLength: 500,
	autoHideReportCount: 5,
	minAnonymousClubMemberCount: 5,

	titleLength: 100,
	descriptionLength: 5000,
	resumeEntryCount: 100,
	surveyQuestionCount: 50,
	minEvaluationRespondentCount: 5,
	itemCountPerAd: 10,

	feedByteLength: 5 * MEGABYTE,
	feedTimeoutMs: 10 * SECOND_MS,
	importFileByteLength: 5 * MEGABYTE,
	importRowCount: 20_000,

	deletionDelayMs: 7 * DAY_MS,
	notificationLifetimeMs: 30 * DAY_MS
} as const

export const RATE_LIMITS = {
	signInCodesPerMinute: { maxCount: 1, windowMs: MINUTE_MS },
	signInCodesPerHour: { maxCount: 5, windowMs: HOUR_MS },
	// The staff of one hospital share an IP address.
	signInCodesPerIpAddress: { maxCount: 300, windowMs: HOUR_MS },
	uploads: { maxCount: 300, windowMs: HOUR_MS },
	shooterBatches: { maxCount: 20, windowMs: DAY_MS },
	reports: { maxCount: 30, windowMs: DAY_MS },
	posts: { maxCount: 10, windowMs: 10 * MINUTE_MS },
	comments: { maxCount: 30, windowMs: 10 * MINUTE_MS },
	clubs: { maxCount: 10, windowMs: DAY_MS }
} as const

export type RateLimitName = keyof typeof RATE_LIMITS
