import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldPair } from './FieldPair';
import { OptionList } from './OptionList';
import { SelectField } from './SelectField';
import { BottomSheet } from '../../../components/BottomSheet';
import { useStockState } from '../../../context/StockContext';
import {
  listOptions,
  listRecentBrands,
  removeDuplicateOptions,
} from '../../../domain/pickListOptions';
import { toggleValue } from '../../../domain/toggleValue';
import { useFormatters } from '../../../hooks/useFormatters';
import { FieldAnchor } from '../form/FormScreen';

const MAX_HALF_WIDTH_TEXT_LENGTH = 13;

/** Brand, model and materials. They share one sheet, so choosing a brand leads on to its models. */
export function PickListFields({ form }) {
  const { t } = useTranslation('itemForm');
  const { formatMaterial } = useFormatters();
  const [openField, setOpenField] = useState(null);
  const { brand, model, materials } = form.values;

  function renderField(name, fieldProps) {
    return (
      <FieldAnchor form={form} name={name}>
        <SelectField
          label={t(`fields.${name}`)}
          error={form.getError(name)}
          onPress={() => setOpenField(name)}
          {...fieldProps}
        />
      </FieldAnchor>
    );
  }

  return (
    <>
      <FieldPair isStacked={Math.max(brand.length, model.length) > MAX_HALF_WIDTH_TEXT_LENGTH}>
        {renderField('brand', { valueText: brand })}
        {renderField('model', {
          valueText: model,
          onPress: () => setOpenField(brand ? 'model' : 'brand'),
        })}
      </FieldPair>
      {renderField('materials', {
        valueText: materials.map(formatMaterial).join(t('common:listSeparator')),
        placeholder: t('select.optional'),
      })}
      {openField && <PickListSheet form={form} field={openField} onChangeField={setOpenField} />}
    </>
  );
}

function PickListSheet({ form, field, onChangeField }) {
  const { t } = useTranslation('itemForm');
  const { formatMaterial } = useFormatters();
  const pickLists = useStockState((state) => state.pickLists);
  const items = useStockState((state) => state.items);
  const { category, brand, model, materials } = form.values;
  const getOptions = (listField) =>
    listOptions(pickLists, items, { category, field: listField, brand });
  const closeSheet = () => onChangeField(null);

  function selectBrand(nextBrand) {
    if (nextBrand !== brand) form.setValues({ brand: nextBrand, model: '' });
    onChangeField('model');
  }

  function selectModel(nextModel) {
    form.setValues({ model: nextModel });
    closeSheet();
  }

  return (
    <BottomSheet
      isTall
      title={field === 'model' ? t('options.modelTitle', { brand }) : t(`fields.${field}`)}
      onClose={closeSheet}
    >
      {field === 'brand' && (
        <OptionList
          options={getOptions('brand')}
          recentOptions={listRecentBrands(items, category)}
          selectedOptions={[brand]}
          onSelect={selectBrand}
        />
      )}
      {field === 'model' && (
        <OptionList
          options={getOptions('model')}
          selectedOptions={[model]}
          onSelect={selectModel}
        />
      )}
      {field === 'materials' && (
        <OptionList
          options={removeDuplicateOptions(getOptions('material'), formatMaterial)}
          getLabel={formatMaterial}
          selectedOptions={materials}
          optionRole="checkbox"
          onSelect={(material) => form.setValues({ materials: toggleValue(materials, material) })}
          error={form.getError('materials')}
          onDone={closeSheet}
        />
      )}
    </BottomSheet>
  );
}
