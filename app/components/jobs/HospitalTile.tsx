import Hospital from 'lucide-react-native/icons/hospital'
import type { ReactElement } from 'react'

import { IconTile, getSeededTone } from '@/components/ui'

export function HospitalTile({ hospitalName }: { hospitalName: string }): ReactElement {
	return <IconTile icon={Hospital} tone={getSeededTone(hospitalName)} />
}
