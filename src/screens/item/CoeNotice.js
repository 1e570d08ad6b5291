import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { countMonthsBetween, toDateString } from '../../domain/calendar';
import { isCoeExpired, isCoeExpiring } from '../../domain/coe';
import { useNow } from '../../hooks/useNow';

function formatDuration(totalMonthCount, t) {
  const years = t('coe.years', { count: Math.floor(totalMonthCount / 12) });
  const months = t('coe.months', { count: totalMonthCount % 12 });
  if (totalMonthCount === 0) return t('coe.lessThanMonth');
  if (totalMonthCount < 12) return months;
  return totalMonthCount % 12 === 0 ? years : `${years} ${months}`;
}

/** The time left on a car's COE, as a warning once it is running out. */
export function CoeNotice({ coeExpiry }) {
  const { t } = useTranslation('item');
  const today = toDateString(useNow());

  if (isCoeExpired(coeExpiry, today)) return <Notice message={t('coe.expired')} />;

  const duration = formatDuration(countMonthsBetween(today, coeExpiry), t);
  return isCoeExpiring(coeExpiry, today) ? (
    <Notice message={t('coe.expiring', { duration })} />
  ) : (
    <Notice tone="neutral" Icon={CalendarClock} message={t('coe.remaining', { duration })} />
  );
}
