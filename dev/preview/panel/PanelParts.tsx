import type { ReactElement, ReactNode } from 'react';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      <div className="card">{children}</div>
    </section>
  );
}

interface RowProps {
  title: string;
  detail: string;
  children?: ReactNode;
}

export function Row({ title, detail, children }: RowProps): ReactElement {
  return (
    <div className="row">
      <div>
        <strong>{title}</strong>
        <p className="secondary message-body" title={detail}>
          {detail}
        </p>
      </div>
      {children}
    </div>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  return (
    <label className="row">
      <div>{label}</div>
      <input type="checkbox" checked={isOn} onChange={event => onChange(event.target.checked)} />
    </label>
  );
}

export function CopyButton({ text }: { text: string }): ReactElement {
  return (
    <button className="pill" title="Copy" onClick={() => navigator.clipboard.writeText(text)}>
      {text}
    </button>
  );
}
