import type { OPERATIONS, OperationName } from '@core/api/operations'
import type { Language } from '@core/i18n/define-strings'

type ModeratorOperation = {
	[Name in OperationName]: (typeof OPERATIONS)[Name]['access'] extends 'moderator' ? Name : never
}[OperationName]

type AuditedOperation = Exclude<ModeratorOperation, `${'get' | 'list' | 'search'}${string}`>

/** A moderator operation that writes and has no label here fails type checking. */
export const ACTION_LABELS: Partial<Record<string, Record<Language, string>>> = {
	approveCredential: { en: 'Approved a credential', ko: '인증 승인' },
	rejectCredential: { en: 'Rejected a credential', ko: '인증 반려' },
	revokeVerification: { en: 'Revoked a verification', ko: '인증 취소' },
	dismissReports: { en: 'Dismissed reports', ko: '신고 기각' },
	removeReportedContent: { en: 'Removed reported content', ko: '신고된 콘텐츠 삭제' },
	banAuthor: { en: 'Banned an author from posting', ko: '작성자 글쓰기 제한' },
	resolveAuthor: { en: 'Identified an anonymous author', ko: '익명 작성자 확인' },
	approveRecruiterRequest: { en: 'Approved a recruiter request', ko: '채용 권한 신청 승인' },
	declineRecruiterRequest: { en: 'Declined a recruiter request', ko: '채용 권한 신청 반려' },
	inviteStaff: { en: 'Invited hospital staff', ko: '병원 직원 초대' },
	grantRecruiterRights: { en: 'Granted recruiter rights', ko: '채용 권한 부여' },
	revokeRecruiterRights: { en: 'Removed recruiter rights', ko: '채용 권한 해제' },
	grantModeratorRights: { en: 'Granted moderator rights', ko: '운영자 지정' },
	revokeModeratorRights: { en: 'Removed moderator rights', ko: '운영자 해제' },
	suspendMember: { en: 'Suspended an account', ko: '이용 정지' },
	restoreMember: { en: 'Restored an account', ko: '정지 해제' },
	changeMemberEmail: { en: 'Changed an e-mail address', ko: '이메일 변경' },
	adjustMemberPoints: { en: 'Adjusted points', ko: '포인트 조정' },
	deleteAccountNow: { en: 'Deleted an account early', ko: '계정 즉시 삭제' },
	saveEvaluation: { en: 'Saved an evaluation', ko: '평가 저장' },
	deleteEvaluation: { en: 'Deleted an evaluation', ko: '평가 삭제' },
	importEvaluations: { en: 'Imported evaluations', ko: '평가 파일 가져오기' },
	saveSurvey: { en: 'Saved a survey', ko: '설문 저장' },
	publishSurvey: { en: 'Published a survey', ko: '설문 게시' },
	closeSurvey: { en: 'Closed a survey', ko: '설문 마감' },
	deleteSurvey: { en: 'Deleted a survey', ko: '설문 삭제' },
	saveEvent: { en: 'Saved an event', ko: '일정 저장' },
	deleteEvent: { en: 'Deleted an event', ko: '일정 삭제' },
	saveNewsChannel: { en: 'Saved a news channel', ko: '뉴스 채널 저장' },
	deleteNewsChannel: { en: 'Deleted a news channel', ko: '뉴스 채널 삭제' },
	importNewsChannel: { en: 'Ran a news import', ko: '뉴스 가져오기 실행' },
	saveAd: { en: 'Saved an ad', ko: '광고 저장' },
	deleteAd: { en: 'Deleted an ad', ko: '광고 삭제' }
} satisfies Record<AuditedOperation, Record<Language, string>>

/** The log outlives operations, so one that no longer exists shows under its own name. */
export function getActionLabel(action: string, language: Language): string {
	return ACTION_LABELS[action]?.[language] ?? action
}
