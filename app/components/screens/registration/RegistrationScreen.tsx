import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { User } from '@core/account/user'
import { useZodForm } from '@core/hooks/useZodForm'

import { FormBody, Screen, ScreenFooter, ScreenHeader } from '@/components/layout'
import { Button, FormCheckbox, Notice, ProgressBar } from '@/components/ui'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useCurrentUser } from '@/hooks/useCurrentUser'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useToast } from '@/hooks/useToast'
import type { ScreenProps } from '@/navigation/route-table'

import { AccountLinks } from '../account-status/AccountLinks'
import { LegalLinks } from '../legal/LegalLinks'
import { DocumentFields } from './DocumentFields'
import { IdentityFields } from './IdentityFields'
import { type RegistrationFormInput, registrationFormSchema } from './registration.schema'
import { useRegistrationSubmission } from './useRegistrationSubmission'

/** A member passes their profile's affiliation, which may be newer than their last credential's. */
export type RegistrationParams = { affiliation: string } | undefined

function getDefaultValues(
	{ name, latestCredential }: User,
	params: RegistrationParams
): RegistrationFormInput {
	return {
		details: {
			name,
			role: latestCredential?.role ?? 'doctor',
			number: latestCredential?.number ?? '',
			specialty: latestCredential?.specialty ?? null,
			school: latestCredential?.school ?? null,
			affiliation: params?.affiliation ?? latestCredential?.affiliation ?? ''
		},
		photo: null,
		certificate: null,
		hasAcceptedTerms: false
	}
}

/** Serves a first registration, a resubmission, and a member's change of role or specialty. */
export function RegistrationScreen({ route }: ScreenProps<RegistrationParams>): ReactElement {
	const { t } = useTranslation('credentials')
	const { showSuccess } = useToast()
	const navigation = useAppNavigation()
	const user = useCurrentUser()
	const form = useZodForm(registrationFormSchema, {
		defaultValues: getDefaultValues(user, route.params)
	})
	const { allowLeave } = useDiscardGuard(form.formState.isDirty)
	const { progress, submitValues } = useRegistrationSubmission()
	const isFirstRegistration = user.verification === 'none'
	const isUpdate = user.verification === 'verified'

	const submitForm = form.handleSubmit(async values => {
		await submitValues(values)
		// After a first registration the account's new stage replaces the navigator.
		if (isFirstRegistration) return
		showSuccess(t('form.submitted'))
		allowLeave()
		navigation.goBack()
	})

	return (
		<Screen>
			<ScreenHeader
				title={isUpdate ? t('form.updateTitle') : t('form.title')}
				onBack={isFirstRegistration ? null : undefined}
			/>
			<FormBody>
				<Notice
					icon={ShieldCheck}
					tone='primary'
					message={isUpdate ? t('form.updateIntroduction') : t('form.introduction')}
				/>
				<IdentityFields control={form.control} />
				<DocumentFields control={form.control} />
				<View>
					<FormCheckbox
						control={form.control}
						name='hasAcceptedTerms'
						label={t('form.acceptTerms')}
					/>
					<LegalLinks className='pl-9' />
				</View>
				{isFirstRegistration && <AccountLinks />}
			</FormBody>
			<ScreenFooter>
				{progress === 'retrying' && <Notice tone='warning' message={t('form.retrying')} />}
				{typeof progress === 'number' && (
					<ProgressBar value={progress} accessibilityLabel={t('form.uploading')} />
				)}
				{Object.keys(form.formState.errors).length > 0 && form.formState.isSubmitted && (
					<Notice tone='danger' message={t('form.incomplete')} />
				)}
				<Button label={t('form.submit')} onPress={submitForm} />
			</ScreenFooter>
		</Screen>
	)
}
