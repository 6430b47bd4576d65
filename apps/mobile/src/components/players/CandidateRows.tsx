import { ListRow, RowGroup } from "@/components/ui";

import { candidateKey, describeCandidate, type Candidate } from "./pickedPlayer";

const MOST_SHOWN = 5;

/** The matches under a name box. */
export function CandidateRows({ found, onPick }: { found: Candidate[]; onPick(picked: Candidate): unknown }) {
  return (
    <RowGroup>
      {found.slice(0, MOST_SHOWN).map((it) => (
        <ListRow
          key={candidateKey(it)}
          icon="user-plus"
          title={it.name}
          detail={describeCandidate(it)}
          onPress={() => onPick(it)}
        />
      ))}
    </RowGroup>
  );
}
