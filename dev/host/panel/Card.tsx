// One titled part of the panel.
import { useId, type ReactNode } from 'react';

interface CardProps {
  title: string;
  /** A few words beside the title. */
  note?: ReactNode;
  children: ReactNode;
}

export function Card({ title, note, children }: CardProps) {
  const titleId = useId();
  return (
    <section className="card" aria-labelledby={titleId}>
      <div className="card-title">
        <h2 id={titleId}>{title}</h2>
        {note && <p className="note">{note}</p>}
      </div>
      {children}
    </section>
  );
}
