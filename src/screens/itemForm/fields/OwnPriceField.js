import { PriceField } from './PriceField';
import { FieldAnchor } from '../form/FormScreen';

/** A PriceField bound to the item form. */
export function OwnPriceField({ form, ...fieldProps }) {
  return (
    <FieldAnchor form={form} name="ownPrice">
      <PriceField
        value={form.values.ownPriceText}
        onChangeText={(ownPriceText) => form.setValues({ ownPriceText })}
        isSubmitted={form.submittedFields.includes('ownPrice')}
        {...fieldProps}
      />
    </FieldAnchor>
  );
}
