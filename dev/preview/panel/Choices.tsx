interface Props<Value> {
  title: string;
  options: Record<string, Value>;
  chosen?: Value;
  onChoose(value: Value): unknown;
}

export default function Choices<Value>({
  title,
  options,
  chosen,
  onChoose,
}: Props<Value>) {
  return (
    <fieldset>
      <legend>{title}</legend>
      {Object.entries(options).map(([label, value]) => (
        <button
          key={label}
          aria-pressed={
            chosen === undefined
              ? undefined
              : JSON.stringify(value) === JSON.stringify(chosen)
          }
          onClick={() => void onChoose(value)}>
          {label}
        </button>
      ))}
    </fieldset>
  );
}
