package reminders_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight/server/internal/app"
	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/inboxtest"
	"porchlight/server/internal/mail"
)

// createFamilyWithReminders returns a family in which only Ben has opted in.
func createFamilyWithReminders(t *testing.T, options ...apptest.Option) apptest.Family {
	t.Helper()
	family := apptest.CreateFamily(t, options...)
	family.Ben.Patch("/me", object{"emailReminders": true}).RequireStatus(200)
	return family
}

func TestReminderFollowsOneUnreadHourAndHoldsNoContent(t *testing.T) {
	family := createFamilyWithReminders(t)
	family.Ana.SendText(family.GroupID, "secret")
	family.Server.AdvanceClock(59 * time.Minute)
	require.Empty(t, family.Server.Inbox.ListMessages(""))

	family.Server.AdvanceClock(time.Minute)

	expected := []inboxtest.Message{{Contact: "ben@example.org", Subject: "New activity", Body: "New activity"}}
	require.Equal(t, expected, family.Server.Inbox.ListMessages(""))
}

func TestSecondReminderWaitsOneDay(t *testing.T) {
	family := createFamilyWithReminders(t)
	family.Ana.SendText(family.GroupID, "one")
	family.Server.AdvanceClock(time.Hour)
	family.Ana.SendText(family.GroupID, "two")
	family.Server.AdvanceClock(23 * time.Hour)
	require.Len(t, family.Server.Inbox.ListMessages(""), 1)

	family.Server.AdvanceClock(time.Hour)

	require.Len(t, family.Server.Inbox.ListMessages(""), 2)
}

func TestSameMessageCausesOneReminder(t *testing.T) {
	family := createFamilyWithReminders(t)
	family.Ana.SendText(family.GroupID, "one")
	family.Server.AdvanceClock(time.Hour)

	family.Server.AdvanceClock(48 * time.Hour)

	require.Len(t, family.Server.Inbox.ListMessages(""), 1)
}

func TestReadOwnAndDeletedMessagesCauseNoReminder(t *testing.T) {
	family := createFamilyWithReminders(t)
	family.Ben.UpdateMembership(family.GroupID, object{"lastReadMessageId": family.Ana.SendText(family.GroupID, "read").ID})
	family.Ben.SendText(family.GroupID, "own")
	family.Ana.DeleteMessage(family.Ana.SendText(family.GroupID, "deleted"))

	family.Server.AdvanceClock(2 * time.Hour)

	require.Empty(t, family.Server.Inbox.ListMessages(""))
}

func TestMutedGroupCausesNoReminder(t *testing.T) {
	for _, mute := range []string{"eight_hours", "always"} {
		t.Run(mute, func(t *testing.T) {
			family := createFamilyWithReminders(t)
			family.Ben.UpdateMembership(family.GroupID, object{"mute": mute})
			family.Ana.SendText(family.GroupID, "muted")

			family.Server.AdvanceClock(2 * time.Hour)

			require.Empty(t, family.Server.Inbox.ListMessages(""))
		})
	}
}

func TestDeactivatedUserGetsNoReminder(t *testing.T) {
	family := createFamilyWithReminders(t)
	family.Ana.SendText(family.GroupID, "one")
	family.Ana.Patch("/admin/users/"+family.Ben.UserID.String(), object{"status": "deactivated"}).RequireStatus(200)

	family.Server.AdvanceClock(2 * time.Hour)

	require.Empty(t, family.Server.Inbox.ListMessages(""))
}

// failingOnceSender fails its first delivery.
type failingOnceSender struct {
	mail.Sender
	hasFailed bool
}

func (s *failingOnceSender) SendMail(ctx context.Context, message mail.Message) error {
	if !s.hasFailed {
		s.hasFailed = true
		return errors.New("connection refused")
	}
	return s.Sender.SendMail(ctx, message)
}

func TestFailedDeliveryIsRetriedOnTheNextRun(t *testing.T) {
	family := createFamilyWithReminders(t, func(dependencies *app.Dependencies) {
		dependencies.Mail = &failingOnceSender{Sender: dependencies.Mail}
	})
	family.Ana.SendText(family.GroupID, "one")
	family.Server.Clock.Advance(time.Hour)
	require.ErrorContains(t, family.Server.App.RunPeriodicJobs(t.Context()), "connection refused")

	family.Server.AdvanceClock(5 * time.Minute)

	require.Len(t, family.Server.Inbox.ListMessages(""), 1)
}
