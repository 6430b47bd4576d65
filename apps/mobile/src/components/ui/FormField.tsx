import { useController, type Control, type FieldValues, type Path } from "react-hook-form";

import { Field, type FieldProps } from "./Field";

interface Props<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A Field in a react-hook-form form, whose rules are the schema that the server checks too. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
