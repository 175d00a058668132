import { PointsScreen } from '@/components/screens/points/PointsScreen'
import { SurveyScreen } from '@/components/screens/survey/SurveyScreen'
import { SurveysScreen } from '@/components/screens/surveys/SurveysScreen'

import type { RouteTable } from '../route-table'

export type SurveysRouteParams = {
	Surveys: undefined
	Survey: { surveyId: string }
	Points: undefined
}

export const surveysRoutes: RouteTable<SurveysRouteParams> = {
	Surveys: { component: SurveysScreen, audiences: ['member'] },
	Survey: { component: SurveyScreen, audiences: ['member'] },
	Points: { component: PointsScreen, audiences: ['member'] }
}
