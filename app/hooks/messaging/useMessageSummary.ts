import { useTranslation } from 'react-i18next'

import type { GroupNotice } from '@core/messaging/message'
import { normalizeLine } from '@core/text/text'

import type { MessageBody } from '@/services/messaging/message-decryptor'

import { useMemberName, useNameSummary } from './useMemberNames'

const SUMMARY_LENGTH = 200

export function summarizeText(text: string): string {
	return normalizeLine(text.slice(0, SUMMARY_LENGTH))
}

/** Returns a function that describes a message on one line, for previews and quotes. */
export function useMessageSummary(): (body: MessageBody) => string {
	const { t } = useTranslation('messaging')

	return body => {
		switch (body.status) {
			case 'decrypted':
				return [body.content.image && t('photo'), summarizeText(body.content.text)]
					.filter(Boolean)
					.join(' · ')
			case 'loading':
				return t('message.decrypting')
			case 'otherDevice':
				return t('timeline.earlierUnavailable')
			case 'invalid':
				return t('message.undecryptable')
			case 'unopened':
			case 'notMember':
				return t('message.originalUnavailable')
		}
	}
}

/** Returns an empty string for null. */
export function useNoticeText(notice: GroupNotice | null): string {
	const { t } = useTranslation('messaging')
	const actor = useMemberName(notice?.actorId ?? null)
	const names = useNameSummary(notice?.userIds ?? [])
	return notice ? t(`notices.${notice.type}`, { actor, names, title: notice.title ?? '' }) : ''
}
