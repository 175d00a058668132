import {
	Ban,
	BriefcaseMedical,
	ChevronRight,
	Coins,
	type LucideIcon,
	Mail,
	ShieldMinus,
	ShieldPlus,
	ShieldX,
	UserCheck
} from 'lucide-react'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Tone } from '@core/design/tones'
import type { MemberAction, MemberDetail } from '@core/members/member'

import { IconTile } from '@admin/components/ui'

import { MemberActionDialog } from './MemberActionDialog'

const ACTION_ICONS: Record<MemberAction, { icon: LucideIcon; tone: Tone }> = {
	changeMemberEmail: { icon: Mail, tone: 'primary' },
	adjustMemberPoints: { icon: Coins, tone: 'warning' },
	grantRecruiterRights: { icon: BriefcaseMedical, tone: 'info' },
	revokeRecruiterRights: { icon: BriefcaseMedical, tone: 'info' },
	grantModeratorRights: { icon: ShieldPlus, tone: 'primary' },
	revokeModeratorRights: { icon: ShieldMinus, tone: 'primary' },
	revokeVerification: { icon: ShieldX, tone: 'danger' },
	suspendMember: { icon: Ban, tone: 'danger' },
	restoreMember: { icon: UserCheck, tone: 'success' }
}

export function MemberActionList({ member }: { member: MemberDetail }): ReactElement {
	const { t } = useTranslation('consoleMembers')
	const [openAction, setOpenAction] = useState<MemberAction | null>(null)

	return (
		<div className='divide-y overflow-hidden rounded-card border'>
			{member.availableActions.map(action => (
				<button
					key={action}
					type='button'
					onClick={() => setOpenAction(action)}
					className='flex w-full items-center gap-3 px-3 py-2.5 text-left -outline-offset-2 transition hover:bg-background'
				>
					<IconTile {...ACTION_ICONS[action]} />
					<span className='flex-1'>
						<span className='block text-secondary font-semibold'>
							{t(`actions.${action}.label`)}
						</span>
						<span className='block text-caption text-foreground-muted'>
							{t(`actions.${action}.detail`)}
						</span>
					</span>
					<ChevronRight size={18} className='shrink-0 text-foreground-muted' />
				</button>
			))}
			{openAction && (
				<MemberActionDialog
					action={openAction}
					member={member}
					onClose={() => setOpenAction(null)}
				/>
			)}
		</div>
	)
}
