package messages_test

import (
	"fmt"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app/apptest"
)

func sendNumberedTexts(family apptest.Family, count int) {
	for number := 1; number <= count; number++ {
		family.Ben.SendText(family.GroupID, fmt.Sprint(number))
	}
}

func TestHistoryPagesAreOldestFirst(t *testing.T) {
	family := apptest.CreateFamily(t)
	sendNumberedTexts(family, 5)
	for query, expected := range map[string]struct {
		texts   []string
		hasMore bool
	}{
		"":                          {[]string{"1", "2", "3", "4", "5"}, false},
		"?limit=2":                  {[]string{"4", "5"}, true},
		"?limit=2&beforeSequence=4": {[]string{"2", "3"}, true},
		"?limit=2&beforeSequence=3": {[]string{"1", "2"}, false},
		"?beforeSequence=0":         {[]string{}, false},
		"?limit=2&afterSequence=0":  {[]string{"1", "2"}, true},
		"?limit=2&afterSequence=3":  {[]string{"4", "5"}, false},
	} {
		page := family.Cleo.GetPage(family.GroupID, "/messages"+query)

		require.Equal(t, expected.texts, apptest.ListTexts(page.Messages), query)
		require.Equal(t, expected.hasMore, page.HasMore, query)
		require.EqualValues(t, 5, page.Revision, query)
	}
}

func TestLargestHistoryPageReportsOlderMessages(t *testing.T) {
	family := apptest.CreateFamily(t)
	for range 201 {
		family.Ana.SendText(family.GroupID, "hello")
	}

	page := family.Ben.GetPage(family.GroupID, "/messages?limit=200")

	require.Len(t, page.Messages, 200)
	require.True(t, page.HasMore)
}

func TestHistoryRefusesBothDirections(t *testing.T) {
	family := apptest.CreateFamily(t)

	family.Ben.Get(apptest.FormatGroupPath(family.GroupID, "/messages?afterSequence=1&beforeSequence=5")).RequireError(400, "invalid_request")
}

func TestChangesReportDeletionOfAnOldMessage(t *testing.T) {
	family := apptest.CreateFamily(t)
	old := family.Ben.SendText(family.GroupID, "old")
	family.Server.Clock.Advance(30 * 24 * time.Hour)
	family.Ben.SendText(family.GroupID, "recent")
	family.Ben.DeleteMessage(old)

	page := family.Cleo.GetPage(family.GroupID, "/changes?afterRevision=2")

	require.Len(t, page.Messages, 1)
	require.Equal(t, old.ID, page.Messages[0].ID)
	require.NotNil(t, page.Messages[0].DeletedAt)
}

func TestChangesContinueFromTheLastRowWhileMessagesArrive(t *testing.T) {
	family := apptest.CreateFamily(t)
	sendNumberedTexts(family, 201)

	first := family.Cleo.GetPage(family.GroupID, "/changes?afterRevision=0")
	family.Ben.SendText(family.GroupID, "during the sync")
	second := family.Cleo.GetPage(family.GroupID, fmt.Sprint("/changes?afterRevision=", first.Revision))

	require.Len(t, first.Messages, 200)
	require.True(t, first.HasMore)
	require.Equal(t, []string{"201", "during the sync"}, apptest.ListTexts(second.Messages))
	require.False(t, second.HasMore)
}

func TestPollingChangesDuringConcurrentSendsMissesNothing(t *testing.T) {
	family := apptest.CreateFamily(t)
	var senders sync.WaitGroup
	for range 4 {
		senders.Go(func() { sendNumberedTexts(family, 15) })
	}

	var received []api.Message
	for revision := int64(0); revision < 60 && !t.Failed(); {
		page := family.Cleo.GetPage(family.GroupID, fmt.Sprint("/changes?afterRevision=", revision))
		received, revision = append(received, page.Messages...), page.Revision
	}
	senders.Wait()

	require.Len(t, received, 60)
}

func TestPagesAreNotFoundForNonMember(t *testing.T) {
	family := apptest.CreateFamily(t)
	outsider := family.Server.CreateAdmin("Dan")

	for _, suffix := range []string{"/messages", "/changes?afterRevision=0", "/gallery?section=visual"} {
		outsider.Get(apptest.FormatGroupPath(family.GroupID, suffix)).RequireError(404, "not_found")
	}
}
