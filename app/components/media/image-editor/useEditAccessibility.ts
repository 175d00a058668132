import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, type AccessibilityProps } from 'react-native'

import { toPixelRect } from '@/libs/image/geometry'
import type { EditTool, ImageEdit } from '@/libs/image/image-edit'

import { applyEditAction, getActiveRect, listEditActions } from './edit-actions'

const PERCENT_SIZE = { width: 100, height: 100 }

/** The canvas's props that let a screen reader crop and cover. Each action announces its result. */
export function useEditAccessibility(
	edit: ImageEdit,
	tool: EditTool,
	onChange: (edit: ImageEdit) => void
): AccessibilityProps {
	const { t } = useTranslation('media')
	const actions = listEditActions(edit, tool)

	return {
		accessibilityActions: actions.map(name => ({ name, label: t(`editor.actions.${name}`) })),
		onAccessibilityAction({ nativeEvent }) {
			const action = actions.find(name => name === nativeEvent.actionName)
			if (!action) return
			const nextEdit = applyEditAction(edit, tool, action)
			onChange(nextEdit)

			const rect = getActiveRect(nextEdit, tool)
			if (rect)
				AccessibilityInfo.announceForAccessibility(
					t('editor.area', { ...toPixelRect(rect, PERCENT_SIZE) })
				)
		}
	}
}
