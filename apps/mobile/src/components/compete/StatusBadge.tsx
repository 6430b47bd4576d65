import { Badge } from "@/components/ui";

const BADGES = {
  scheduled: { label: "Scheduled" },
  published: { label: "Published" },
  live: { label: "Live", tone: "accentText" },
  finished: { label: "Finished", tone: "done" },
  cancelled: { label: "Cancelled", tone: "danger" }
} as const;

export const StatusBadge = ({ status }: { status: keyof typeof BADGES }) => <Badge {...BADGES[status]} />;
