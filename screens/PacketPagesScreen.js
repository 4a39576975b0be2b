import { useState } from 'react';

import { Banner, Page, PageBody, Segments } from '../components/ui';
import { useActions } from '../context/WorkbenchContext';
import { useLoaded } from '../hooks/useLoaded';
import { COPY_NAMES } from '../services/packet/copies';
import { explain } from '../utils/problem';
import withDossier from './common/withDossier';
import PageColumn from './packet/PageColumn';

function Pages({ packet, copy, firstPage }) {
  const { packetPages } = useActions();
  const { value: pages, error } = useLoaded(packet.id + copy, (signal) => packetPages(packet, copy, signal));
  if (error) {
    return (
      <PageBody>
        <Banner tone="bad" alert title="It could not be opened" text={explain(error)} />
      </PageBody>
    );
  }
  return pages ? <PageColumn packet={packet} copy={copy} pages={pages} firstPage={firstPage} /> : null;
}

/** The saved PDFs themselves, drawn by the page engine. */
function PacketPagesScreen({ navigation, params, dossier }) {
  const [copy, setCopy] = useState(params.copy);
  const packet = dossier.packets.find(({ id }) => id === params.packetId);
  return (
    <Page
      title={packet?.names[copy] ?? ' '}
      subtitle={copy === 'review' ? 'For you: it has the checklist' : 'What the bank gets'}
      onBack={navigation.goBack}
      segments={<Segments options={COPY_NAMES} value={copy} onChange={setCopy} />}
    >
      {packet && (
        <Pages key={copy} packet={packet} copy={copy} firstPage={copy === params.copy ? params.page : 1} />
      )}
    </Page>
  );
}

export default withDossier(PacketPagesScreen);
