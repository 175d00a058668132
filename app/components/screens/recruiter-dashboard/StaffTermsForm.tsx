import ScrollText from 'lucide-react-native/icons/scroll-text'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { LEGAL_VERSION } from '@core/legal/legal-documents'

import { ScrollBody } from '@/components/layout'
import { Button, Card, Checkbox, EmptyState } from '@/components/ui'
import { useSession } from '@/hooks/useSession'

import { LegalLinks } from '../legal/LegalLinks'

/** Staff are invited, so they never pass the registration form, where members accept the terms. */
export function StaffTermsForm(): ReactElement {
	const { t } = useTranslation(['jobs', 'credentials', 'common'])
	const { callApi } = useSession()
	const [hasAgreed, setHasAgreed] = useState(false)

	return (
		<ScrollBody>
			<EmptyState
				icon={ScrollText}
				title={t('dashboard.termsTitle')}
				message={t('dashboard.termsMessage')}
			/>
			<Card className='py-2'>
				<Checkbox
					label={t('credentials:form.acceptTerms')}
					value={hasAgreed}
					onChange={setHasAgreed}
				/>
				<LegalLinks className='pl-9' />
			</Card>
			<Button
				label={t('common:continue')}
				disabled={!hasAgreed}
				onPress={() => callApi('acceptStaffTerms', { termsVersion: LEGAL_VERSION })}
			/>
		</ScrollBody>
	)
}
