import { consoleAdsStrings } from '../pages/ads/ads.strings'
import { consoleEvaluationsStrings } from '../pages/evaluations/evaluations.strings'
import { consoleEventsStrings } from '../pages/events/events.strings'
import { consoleNewsChannelsStrings } from '../pages/news-channels/news-channels.strings'
import { consoleSurveysStrings } from '../pages/surveys/surveys.strings'
import { consoleStrings } from './console.strings'

/** Kept out of `core`, so that the phone bundle does not carry them. */
export const CONSOLE_NAMESPACES = {
	console: consoleStrings,
	consoleAds: consoleAdsStrings,
	consoleEvaluations: consoleEvaluationsStrings,
	consoleEvents: consoleEventsStrings,
	consoleNewsChannels: consoleNewsChannelsStrings,
	consoleSurveys: consoleSurveysStrings
}
