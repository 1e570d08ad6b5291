import { CarFields } from './CarFields';
import { ChipField } from './ChipField';
import { PickListFields } from './PickListFields';
import { BOX_CONTENTS, CONDITIONS } from '../../../constants/item';
import { hasBoxContents } from '../../../domain/itemFormValues';
import { toggleValue } from '../../../domain/toggleValue';

/** The attributes of the form's category. */
export function DetailsFields({ form }) {
  const { category, boxContents } = form.values;

  function toggleBoxContent(boxContent) {
    const selectedContents = toggleValue(boxContents, boxContent);
    form.setValues({
      boxContents: BOX_CONTENTS.filter((value) => selectedContents.includes(value)),
    });
  }

  return (
    <>
      <PickListFields form={form} />
      <ChipField
        form={form}
        name="condition"
        choices={CONDITIONS}
        onPressChoice={(condition) => form.setValues({ condition })}
      />
      {category === 'car' && <CarFields form={form} />}
      {hasBoxContents(category) && (
        <ChipField
          form={form}
          name="boxContents"
          choices={BOX_CONTENTS}
          onPressChoice={toggleBoxContent}
        />
      )}
    </>
  );
}
