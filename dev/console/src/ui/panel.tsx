import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface PanelProps {
  title: string;
  icon: LucideIcon;
  /** Shown at the end of the title's line. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Panel({ title, icon: Icon, accessory, children }: PanelProps): ReactNode {
  return (
    <section className="panel" aria-label={title}>
      <header className="row">
        <h2 className="cluster">
          <Icon size={18} /> {title}
        </h2>
        {accessory}
      </header>
      {children}
    </section>
  );
}
