import { Notice, Page, PageContent } from '@chalkmark/ui';
import type { ComponentProps, ReactNode } from 'react';

/** A notice that takes the place of the whole app. */
export function NoticePage(props: ComponentProps<typeof Notice>): ReactNode {
  return (
    <Page>
      <PageContent className="justify-center">
        <Notice {...props} />
      </PageContent>
    </Page>
  );
}
