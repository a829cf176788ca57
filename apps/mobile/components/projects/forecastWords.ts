import { forecastOf, isAtRisk, type Forecast } from '@ttpm/domain/projects/forecast';
import type { Project } from '@ttpm/domain/projects/schemas';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/constants/destinations';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/ui/useFormat';

const looks: Record<Forecast['outlook'], { tone: Tone; icon: IconName }> = {
  empty: { tone: 'secondary', icon: 'list' },
  finished: { tone: 'good', icon: 'check-circle' },
  too_little_history: { tone: 'secondary', icon: 'help-circle' },
  stalled: { tone: 'secondary', icon: 'pause-circle' },
  on_track: { tone: 'good', icon: 'trending-up' },
  no_deadline: { tone: 'secondary', icon: 'trending-up' },
  late: { tone: 'warning', icon: 'alert-triangle' },
  past_deadline: { tone: 'danger', icon: 'alert-triangle' },
};

/** Gives a project's forecast as a sentence, and in a word or two for where there is little room. */
export function useForecastWords() {
  const { t } = useTranslation('projects');
  const format = useFormat();

  function wordsFor(forecast: Forecast): { sentence: string; brief?: string } {
    switch (forecast.outlook) {
      case 'late': {
        const brief = t('forecast.daysLate', { count: forecast.daysLate });
        const date = format.date(forecast.finishOn);
        return { sentence: t('forecast.late', { date, late: brief }), brief };
      }
      case 'past_deadline':
        return {
          sentence: t('forecast.past_deadline', { count: forecast.daysLate }),
          brief: t('forecast.brief.past_deadline'),
        };
      case 'stalled':
        return {
          sentence: t('forecast.stalled', { count: forecast.days }),
          brief: t('forecast.brief.stalled'),
        };
      case 'no_deadline': {
        const date = format.date(forecast.finishOn);
        return { sentence: t('forecast.atThisPace', { date }), brief: '' };
      }
      case 'too_little_history':
        return { sentence: t('forecast.too_little_history'), brief: '' };
      default:
        return { sentence: t(`forecast.${forecast.outlook}`) };
    }
  }

  return (project: Project) => {
    const today = format.today();
    const forecast = forecastOf(project, today);
    const { sentence, brief = sentence } = wordsFor(forecast);
    const { tone, icon } = looks[forecast.outlook];
    const isRisky = isAtRisk(project, today);
    const shownTone: Tone = isRisky && tone === 'secondary' ? 'warning' : tone;
    return { forecast, sentence, brief, icon, isRisky, tone: shownTone };
  };
}
