import type { ReactElement } from "react";

import { useRoomNotices } from "../../hooks/useRoomNotices";
import { Notice } from "../shared/Notice";

const maxNoticeCount = 2;

export function RoomNotices(): ReactElement {
  const notices = useRoomNotices().slice(0, maxNoticeCount);
  return (
    <div role="status" aria-atomic={false} className="space-y-2 empty:absolute">
      {notices.map((notice) => (
        <Notice key={notice.title} {...notice} />
      ))}
    </div>
  );
}
