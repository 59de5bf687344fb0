package room_test

import (
	"fmt"
	"strings"
	"testing"
	"unicode"
	"unicode/utf8"

	"github.com/rivo/uniseg"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/room"
)

const familyEmoji = "👨\u200d👩\u200d👧\u200d👦"

// joinAll joins one guest per typed name, and returns the names that they get.
func joinAll(f *fixture, typedNames ...string) []string {
	var names []string
	for index, typedName := range typedNames {
		join := room.Join{Name: typedName, TokenHash: fmt.Sprintf("hash-%d", index)}
		names = append(names, f.mustApply(room.Actor{}, join).Guest.Name)
	}
	return names
}

func TestJoinNormalizesName(t *testing.T) {
	cases := map[string]struct{ typed, expected string }{
		"outer white space":      {"  Ann\u00a0\n", "Ann"},
		"inner white space":      {"Ann \t Lee", "Ann Lee"},
		"decomposed accent":      {"Zoe\u0308", "Zoë"},
		"control characters":     {"A\x00n\x1bn", "Ann"},
		"bidirectional override": {"An\u202en", "Ann"},
		"invalid UTF-8":          {"An\xffn", "Ann"},
		"invisible padding":      {"\u200b\u2800Ann\u3164", "Ann"},
		"other scripts":          {"李小龙 مريم", "李小龙 مريم"},
		"emoji presentation":     {"❤\ufe0f", "❤\ufe0f"},
		"markup":                 {"<b>Ann</b>", "<b>Ann</b>"},
		"20 joined emoji":        {strings.Repeat(familyEmoji, 20), strings.Repeat(familyEmoji, 20)},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expected, newIdleRoom(t, room.ModeVoting).join(testCase.typed).Name)
		})
	}
}

func TestJoinRejectsNameWithNothingVisible(t *testing.T) {
	for _, typed := range []string{"", "   ", "\u200b\u200d", "\u2800", "\u3164", "\u202e", "\u0301", "\ufe0f"} {
		newIdleRoom(t, room.ModeVoting).requireRejection(room.CodeNameEmpty, room.Actor{}, buildJoin(typed))
	}
}

func TestJoinRejectsNameOf21Clusters(t *testing.T) {
	f := newIdleRoom(t, room.ModeVoting)

	f.requireRejection(room.CodeNameTooLong, room.Actor{}, buildJoin(strings.Repeat("a", 21)))
}

func TestJoinRejectsClusterWithThousandsOfMarks(t *testing.T) {
	f := newIdleRoom(t, room.ModeVoting)

	f.requireRejection(room.CodeNameTooLong, room.Actor{}, buildJoin("a"+strings.Repeat("\u0301", 5000)))
}

func TestCreateLimitsRoomNameTo40Clusters(t *testing.T) {
	name := strings.Repeat(familyEmoji, 40)
	f := createRoom(t, room.NewRoom{Name: name, Mode: room.ModeVoting})

	_, err := room.Create(room.NewRoom{Name: name + "!", Mode: room.ModeVoting}, f.buildInput(host))

	require.Equal(t, name, f.getRoom().Name)
	requireErrorCode(t, room.CodeNameTooLong, err)
}

func TestJoinMakesNamesUnique(t *testing.T) {
	longName := strings.Repeat("a", 20)
	cases := map[string]struct{ typed, expected []string }{
		"case is ignored":       {[]string{"Ann", "ANN", "ann"}, []string{"Ann", "ANN 2", "ann 3"}},
		"lowest free suffix":    {[]string{"Ann", "Ann 3", "Ann", "Ann"}, []string{"Ann", "Ann 3", "Ann 2", "Ann 4"}},
		"shortened to fit":      {[]string{longName, longName}, []string{longName, longName[:18] + " 2"}},
		"Host is taken":         {[]string{"host"}, []string{"host 2"}},
		"hidden characters":     {[]string{"Ann", "A\u200bnn"}, []string{"Ann", "A\u200bnn 2"}},
		"full-width characters": {[]string{"Ann", "Ａnn"}, []string{"Ann", "Ａnn 2"}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expected, joinAll(newIdleRoom(t, room.ModeVoting), testCase.typed...))
		})
	}
}

func TestNameOfGuestWhoLeftStaysTaken(t *testing.T) {
	f := newIdleRoom(t, room.ModeVoting, "ann")
	f.mustApply(asGuest("ann"), room.Leave{})

	require.Equal(t, "Ann 2", f.join("Ann").Name)
}

func FuzzJoinNormalizesName(fuzz *testing.F) {
	for _, seed := range []string{
		"Ann", " a\tb ", "\xff\x00", "\u202eabc", familyEmoji, "e\u0301\u0301", "\u2800", "Host",
		"\u0d4e \u200b", strings.Repeat("🇳🇱", 20),
	} {
		fuzz.Add(seed)
	}
	fuzz.Fuzz(func(t *testing.T, typed string) {
		f := newIdleRoom(t, room.ModeVoting)
		first, err := f.apply(room.Actor{}, room.Join{Name: typed, TokenHash: "first"})
		if err != nil {
			require.Regexp(t, "^name_(empty|too_long):", err.Error())
			return
		}
		second := f.mustApply(room.Actor{}, room.Join{Name: typed, TokenHash: "second"})

		require.NotEqual(t, first.Guest.Name, second.Guest.Name)
		for _, name := range []string{first.Guest.Name, second.Guest.Name} {
			require.True(t, utf8.ValidString(name))
			require.False(t, strings.ContainsFunc(name, unicode.IsControl))
			require.LessOrEqual(t, uniseg.GraphemeClusterCount(name), 20)
			require.Equal(t, name, newIdleRoom(t, room.ModeVoting).join(name).Name, "normalization must be idempotent")
		}
	})
}
