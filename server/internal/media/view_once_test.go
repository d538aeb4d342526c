package media_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/media/mediatest"
)

var viewOnce = apptest.Object{"viewOnce": true}

// newLeasePath returns the stream path with a new leaseId.
func newLeasePath(message api.Message) string {
	return formatMediaPath(message, "/stream?leaseId="+uuid.NewString())
}

func openAndClose(client *apptest.Client, message api.Message) {
	client.Get(newLeasePath(message)).RequireStatus(200)
	client.Delete(formatMediaPath(message, "/lease")).RequireStatus(204)
}

func TestViewOnceMediaOfEveryKindOpensOnce(t *testing.T) {
	f := startFixture(t)
	for _, content := range [][]byte{f.photo, mediatest.Video{}.Encode(), mediatest.NewPDF(1)} {
		message := f.sendFile(content, viewOnce)

		openAndClose(f.recipient, message)

		f.recipient.Get(newLeasePath(message)).RequireError(410, "view_once_opened")
		require.Equal(t, new(api.ViewOnceStateOpened), f.getLastMessage(f.recipient).ViewOnceState)
	}
}

func TestViewOnceOpenReachesTheSenderOnce(t *testing.T) {
	f := startFixture(t)
	path := newLeasePath(f.sendFile(f.photo, viewOnce))
	socket := f.sender.OpenSocket()

	f.recipient.Get(path).RequireStatus(200)
	f.recipient.Get(path).RequireStatus(200)

	require.Equal(t, new(1), socket.ReadMessage("message.updated").OpenedCount)
	require.Empty(t, socket.ReadPendingTypes())
}

func TestViewOnceLeaseServesFurtherRangesUntilItIsEnded(t *testing.T) {
	f := startFixture(t)
	message := f.sendFile(mediatest.Video{}.Encode(), viewOnce)
	path := newLeasePath(message)
	getRange(f.recipient, path, "bytes=0-1").RequireStatus(206)

	require.Contains(t, string(getRange(f.recipient, path, "bytes=2-").RequireStatus(206).Body), mediatest.VideoSample)

	f.recipient.Delete(formatMediaPath(message, "/lease")).RequireStatus(204)
	getRange(f.recipient, path, "bytes=2-").RequireError(410, "view_once_opened")
}

func TestViewOnceLeaseEndsAfterTenMinutes(t *testing.T) {
	f := startFixture(t)
	path := newLeasePath(f.sendFile(f.photo, viewOnce))
	f.recipient.Get(path).RequireStatus(200)

	f.Clock.Advance(10*time.Minute - time.Second)
	f.recipient.Get(path).RequireStatus(200)
	f.Clock.Advance(time.Second)
	f.recipient.Get(path).RequireError(410, "view_once_opened")
}

func TestViewOnceLeaseIsBoundToItsIDAndDevice(t *testing.T) {
	f := startFixture(t)
	message := f.sendFile(f.photo, viewOnce)
	path := newLeasePath(message)
	f.recipient.Get(path).RequireStatus(200)

	f.recipient.Get(newLeasePath(message)).RequireError(410, "view_once_opened")
	f.recipient.Get(formatMediaPath(message, "/stream")).RequireError(410, "view_once_opened")
	f.CreateDevice(f.recipient).Get(path).RequireError(410, "view_once_opened")
}

func TestViewOnceLeaseIsNotEndedByAnotherDevice(t *testing.T) {
	f := startFixture(t)
	message := f.sendFile(f.photo, viewOnce)
	path := newLeasePath(message)
	f.recipient.Get(path).RequireStatus(200)

	f.CreateDevice(f.recipient).Delete(formatMediaPath(message, "/lease")).RequireStatus(204)

	f.recipient.Get(path).RequireStatus(200)
}

func TestViewOnceIsNotOpenedByARequestThatReturnsNoContent(t *testing.T) {
	f := startFixture(t)
	message := f.sendFile(f.photo, viewOnce)
	conditionalRequest := f.recipient.NewRequest(http.MethodGet, newLeasePath(message), nil)
	conditionalRequest.Header.Set("If-Match", `"other"`)

	f.recipient.Call(http.MethodHead, newLeasePath(message), nil).RequireStatus(200)
	getRange(f.recipient, newLeasePath(message), "bytes=999999-").RequireStatus(416)
	f.recipient.Send(conditionalRequest).RequireStatus(412)
	f.recipient.Get(formatMediaPath(message, "/stream")).RequireError(400, "invalid_request")
	f.recipient.Delete(formatMediaPath(message, "/lease")).RequireStatus(204)

	f.recipient.Get(newLeasePath(message)).RequireStatus(200)
}

func TestViewOnceAdmitsOneOfSimultaneousLeases(t *testing.T) {
	f := startFixture(t)
	message := f.sendFile(f.photo, viewOnce)
	statuses := make([]int, 8)

	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = f.recipient.Get(newLeasePath(message)).Status })
	}
	requests.Wait()

	require.ElementsMatch(t, []int{200, 410, 410, 410, 410, 410, 410, 410}, statuses)
}

func TestViewOnceAdmitsSimultaneousRequestsOfOneLease(t *testing.T) {
	f := startFixture(t)
	path := newLeasePath(f.sendFile(f.photo, viewOnce))
	statuses := make([]int, 4)

	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = getRange(f.recipient, path, "bytes=0-1").Status })
	}
	requests.Wait()

	require.Equal(t, []int{206, 206, 206, 206}, statuses)
}

func TestViewOnceIsRefusedToTheSenderAndToALaterMember(t *testing.T) {
	f := startFixture(t)
	message := f.sendFile(f.photo, viewOnce)
	laterMember := f.CreateMember("Dev")
	f.admin.PutMember(f.groupID, laterMember, apptest.Object{})

	f.sender.Get(newLeasePath(message)).RequireError(403, "forbidden")
	laterMember.Get(newLeasePath(message)).RequireError(403, "forbidden")
}

func TestViewOnceCannotBeDownloadedByAnAdministrator(t *testing.T) {
	f := startFixture(t)
	f.admin.Get(formatMediaPath(f.sendFile(f.photo, viewOnce), "/download")).RequireError(403, "download_forbidden")
}

func TestViewOnceHasNoThumbnail(t *testing.T) {
	f := startFixture(t)

	message := f.sendFile(f.photo, viewOnce)

	require.False(t, message.Media.HasThumbnail)
	require.Len(t, f.ListMediaFiles(), 1)
	f.recipient.Get(formatMediaPath(message, "/thumbnail")).RequireError(404, "not_found")
}

func TestViewOnceFileIsRemovedWhenTheLastLeaseIsEnded(t *testing.T) {
	f := startFixture(t)
	message := f.sendFile(f.photo, viewOnce)

	openAndClose(f.recipient, message)
	require.Len(t, f.ListMediaFiles(), 1)
	openAndClose(f.admin, message)
	require.Empty(t, f.ListMediaFiles())

	f.admin.Get(newLeasePath(message)).RequireError(410, "view_once_opened")
}

func TestViewOnceFileIsPurgedAfterTheLastLeaseTimesOut(t *testing.T) {
	f := startFixture(t)
	message := f.sendFile(f.photo, viewOnce)
	f.recipient.Get(newLeasePath(message)).RequireStatus(200)
	openAndClose(f.admin, message)

	f.AdvanceClock(9 * time.Minute)
	require.Len(t, f.ListMediaFiles(), 1)
	f.AdvanceClock(time.Minute)
	require.Empty(t, f.ListMediaFiles())
}

func TestUnopenedViewOnceExpiresOnReadAfter14Days(t *testing.T) {
	f := startFixture(t)
	message := f.sendFile(f.photo, viewOnce)

	f.Clock.Advance(14 * 24 * time.Hour)

	f.recipient.Get(newLeasePath(message)).RequireError(410, "media_expired")
	require.True(t, f.getLastMessage(f.recipient).Media.Purged)
}

func TestUnopenedViewOnceFileIsPurgedAfter14Days(t *testing.T) {
	f := startFixture(t)
	f.sendFile(f.photo, viewOnce)

	f.AdvanceClock(14*24*time.Hour - time.Second)
	require.Len(t, f.ListMediaFiles(), 1)
	f.AdvanceClock(time.Second)
	require.Empty(t, f.ListMediaFiles())
}
