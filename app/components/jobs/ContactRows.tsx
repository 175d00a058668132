import { openURL } from 'expo-linking'
import Mail from 'lucide-react-native/icons/mail'
import Phone from 'lucide-react-native/icons/phone'
import type { ReactElement } from 'react'

import type { Contact } from '@core/jobs/contact.schema'

import { ListRow, RowGroup } from '@/components/ui'
import { useToast } from '@/hooks/useToast'

/** Each row opens the phone's mail app or dialler. */
export function ContactRows({
	contact: { contactEmail, contactPhone }
}: {
	contact: Contact
}): ReactElement {
	const { showError } = useToast()

	function openLink(url: string): void {
		openURL(url).catch(showError)
	}

	return (
		<RowGroup>
			<ListRow
				icon={Mail}
				tone='info'
				title={contactEmail}
				onPress={() => openLink(`mailto:${contactEmail}`)}
			/>
			{contactPhone !== '' && (
				<ListRow
					icon={Phone}
					tone='success'
					title={contactPhone}
					onPress={() => openLink(`tel:${contactPhone}`)}
				/>
			)}
		</RowGroup>
	)
}
