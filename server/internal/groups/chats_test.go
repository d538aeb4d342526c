package groups_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app/apptest"
)

func listGroupNames(client *apptest.Client) []string {
	names := []string{}
	for _, group := range apptest.Decode[api.GroupList](client.Get("/groups"), 200).Groups {
		names = append(names, group.Name)
	}
	return names
}

func TestListHoldsOwnGroupsByLastActivity(t *testing.T) {
	family := apptest.CreateFamily(t)
	family.Ana.CreateGroup("Without Ben")
	family.Ana.SendText(family.Ana.CreateGroup("Cousins", family.Ben), "earlier")
	family.Server.Clock.Advance(time.Minute)
	family.Ana.CreateGroup("Empty", family.Ben)
	family.Server.Clock.Advance(time.Minute)
	family.Ana.SendText(family.GroupID, "latest")

	require.Equal(t, []string{"Family", "Empty", "Cousins"}, listGroupNames(family.Ben))
}

func TestGroupShowsMembersWithoutContacts(t *testing.T) {
	family := apptest.CreateFamily(t)

	response := family.Ben.Get(apptest.FormatGroupPath(family.GroupID, ""))

	group := apptest.Decode[api.Group](response, 200)
	require.Equal(t, 3, group.MemberCount)
	require.Len(t, *group.Members, 3)
	require.NotContains(t, string(response.Body), "example.org")
}

func TestLastMessageIsTheNewestEvenWhenDeleted(t *testing.T) {
	family := apptest.CreateFamily(t)
	older := family.Ben.SendText(family.GroupID, "older")
	newest := family.Ben.SendText(family.GroupID, "newest")
	family.Ben.DeleteMessage(newest)
	family.Cleo.SetReaction(older, "👍")

	lastMessage := family.Cleo.GetGroup(family.GroupID).LastMessage

	require.Equal(t, newest.ID, lastMessage.ID)
	require.NotNil(t, lastMessage.DeletedAt)
}

func TestUnreadCountExcludesOwnAndDeletedMessages(t *testing.T) {
	family := apptest.CreateFamily(t)
	family.Ana.SendText(family.GroupID, "unread")
	family.Ana.DeleteMessage(family.Ana.SendText(family.GroupID, "deleted"))
	family.Ben.SendText(family.GroupID, "own")

	require.Equal(t, 1, family.Ben.GetGroup(family.GroupID).UnreadCount)
}

func TestUnreadCountStopsAt1000(t *testing.T) {
	family := apptest.CreateFamily(t)
	_, err := family.Server.Pool.Exec(t.Context(), `
		INSERT INTO messages (id, group_id, sender_id, client_id, sequence, revision, kind, text, view_once, created_at)
		SELECT gen_random_uuid(), $1, $2, gen_random_uuid(), sequence, sequence, 'text', 'hi', false, $3
		FROM generate_series(1, 1001) AS sequence`, family.GroupID, family.Ana.UserID, apptest.StartTime)
	require.NoError(t, err)

	require.Equal(t, 1000, family.Ben.GetGroup(family.GroupID).UnreadCount)
}

func TestNewMemberSeesHistoryWithNothingUnread(t *testing.T) {
	family := apptest.CreateFamily(t)
	message := family.Ben.SendText(family.GroupID, "before Dan")
	dan := family.Server.CreateMember("Dan")

	family.Ana.PutMember(family.GroupID, dan, object{})

	group := dan.GetGroup(family.GroupID)
	require.Zero(t, group.UnreadCount)
	require.Equal(t, &message.ID, group.Membership.LastReadMessageID)
	require.Equal(t, []api.Message{message}, dan.GetPage(family.GroupID, "/messages").Messages)
}

func TestReadMarkerReachesOnlyTheReadersDevices(t *testing.T) {
	family := apptest.CreateFamily(t)
	first := family.Ana.SendText(family.GroupID, "one")
	family.Ana.SendText(family.GroupID, "two")
	otherDevice, otherMember := family.Server.CreateDevice(family.Ben).OpenSocket(), family.Cleo.OpenSocket()

	family.Ben.UpdateMembership(family.GroupID, object{"lastReadMessageId": first.ID})

	expected := api.ReadMarker{GroupID: family.GroupID, LastReadMessageID: first.ID, LastReadSequence: 1, UnreadCount: 1}
	require.Equal(t, expected, apptest.ReadData[api.ReadMarker](otherDevice, "read.changed"))
	require.Empty(t, otherMember.ReadPendingTypes())
}

func TestReadMarkerOnlyMovesForward(t *testing.T) {
	family := apptest.CreateFamily(t)
	first, second := family.Ana.SendText(family.GroupID, "one"), family.Ana.SendText(family.GroupID, "two")
	family.Ben.UpdateMembership(family.GroupID, object{"lastReadMessageId": second.ID})

	membership := family.Ben.UpdateMembership(family.GroupID, object{"lastReadMessageId": first.ID})

	require.Equal(t, &second.ID, membership.LastReadMessageID)
}

func TestReadMarkerRefusesMessageOfAnotherGroup(t *testing.T) {
	family := apptest.CreateFamily(t)
	other := family.Ana.SendText(family.Ana.CreateGroup("Cousins", family.Ben), "hi")

	family.Ben.Patch(apptest.FormatGroupPath(family.GroupID, "/membership"), object{"lastReadMessageId": other.ID}).
		RequireError(400, "invalid_request")
}

func TestMuteSetsItsEnd(t *testing.T) {
	family := apptest.CreateFamily(t)
	for _, testCase := range []struct {
		mute           string
		expectedUntil  *time.Time
		expectedAlways bool
	}{
		{"eight_hours", new(time.Date(2027, time.March, 1, 20, 0, 0, 0, time.UTC)), false},
		{"always", nil, true},
		{"one_week", new(time.Date(2027, time.March, 8, 12, 0, 0, 0, time.UTC)), false},
		{"off", nil, false},
	} {
		family.Ben.UpdateMembership(family.GroupID, object{"mute": testCase.mute})

		membership := family.Ben.GetGroup(family.GroupID).Membership
		require.Equal(t, testCase.expectedUntil, membership.MutedUntil, testCase.mute)
		require.Equal(t, testCase.expectedAlways, membership.MutedAlways, testCase.mute)
	}
}

func TestEndedMuteIsNotReported(t *testing.T) {
	family := apptest.CreateFamily(t)
	family.Ben.UpdateMembership(family.GroupID, object{"mute": "eight_hours"})

	family.Server.Clock.Advance(8 * time.Hour)

	require.Nil(t, family.Ben.GetGroup(family.GroupID).Membership.MutedUntil)
}

func TestWallpaperStaysUntilItIsSetToNull(t *testing.T) {
	family := apptest.CreateFamily(t)
	family.Ben.UpdateMembership(family.GroupID, object{"wallpaper": "sage"})

	require.Equal(t, new("sage"), family.Ben.UpdateMembership(family.GroupID, object{"mute": "always"}).Wallpaper)
	require.Nil(t, family.Ben.UpdateMembership(family.GroupID, object{"wallpaper": nil}).Wallpaper)
}

func TestLeavingKeepsTheMembersMessagesForOthers(t *testing.T) {
	family := apptest.CreateFamily(t)
	message := family.Ben.SendText(family.GroupID, "bye")

	family.Ben.Delete(apptest.FormatGroupPath(family.GroupID, "/membership")).RequireStatus(204)

	require.Empty(t, listGroupNames(family.Ben))
	require.Equal(t, &message, family.Cleo.GetGroup(family.GroupID).LastMessage)
}

func TestMembershipIsNotFoundForNonMember(t *testing.T) {
	family := apptest.CreateFamily(t)
	outsider, path := family.Server.CreateMember("Dan"), apptest.FormatGroupPath(family.GroupID, "/membership")

	outsider.Patch(path, object{"mute": "always"}).RequireError(404, "not_found")
	outsider.Delete(path).RequireError(404, "not_found")
}
