import { useTranslation } from 'react-i18next';

import { DateField } from './DateField';
import { FieldPair } from './FieldPair';
import { MonthField } from './MonthField';
import { NumberField } from './NumberField';
import { Notice } from '../../../components/Notice';
import { getMonthStart, toDateString } from '../../../domain/calendar';
import { isCoeExpired } from '../../../domain/coe';
import { useNow } from '../../../hooks/useNow';
import { FieldAnchor } from '../form/FormScreen';

const COE_TERM_MONTHS = 120;

export function CarFields({ form }) {
  const { t } = useTranslation('itemForm');
  const today = toDateString(useNow());
  const { regMonth, coeExpiry, mileageText } = form.values;
  const isCoeValid = !form.errors.coeExpiry;
  const defaultCoeExpiry = regMonth ? getMonthStart(regMonth, COE_TERM_MONTHS) : today;

  return (
    <>
      <FieldPair>
        <FieldAnchor form={form} name="regMonth">
          <MonthField
            label={t('fields.regMonth')}
            value={regMonth}
            error={form.getError('regMonth')}
            onChange={(month) => form.setValues({ regMonth: month })}
          />
        </FieldAnchor>
        <FieldAnchor form={form} name="coeExpiry">
          <DateField
            label={t('fields.coeExpiry')}
            value={coeExpiry}
            initialDate={isCoeValid ? coeExpiry : defaultCoeExpiry}
            minimumDate={regMonth ? getMonthStart(regMonth, 1) : undefined}
            error={form.getError('coeExpiry')}
            onChange={(date) => form.setValues({ coeExpiry: date })}
          />
        </FieldAnchor>
      </FieldPair>
      {isCoeValid && isCoeExpired(coeExpiry, today) && <Notice message={t('coeExpired')} />}
      <FieldAnchor form={form} name="mileageKm">
        <NumberField
          label={t('fields.mileageText')}
          value={mileageText}
          error={form.getError('mileageKm')}
          onChangeText={(text) => form.setValues({ mileageText: text })}
          inputMode="numeric"
        />
      </FieldAnchor>
    </>
  );
}
